import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  CHALLENGE_TITLE_LENGTH,
  CHALLENGE_TYPES,
  type ChallengeType,
  ClubChallengeFieldsSchema,
  MAX_CHALLENGE_TARGET,
} from '@scenic/core/compete/challenges';
import { KM_PER_MILE } from '@scenic/core/units';
import { randomUUID } from 'expo-crypto';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { api, queries } from '../../api/client';
import { useChange } from '../../api/useChange';
import { useFormat } from '../../i18n/i18n';
import { useSettings } from '../../settings/settingsStore';
import { Button } from '../../ui/Button';
import { FailureBanner } from '../../ui/FailureBanner';
import { SwitchRow } from '../../ui/ListRow';
import { Segmented } from '../../ui/Segmented';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';

const DURATIONS_DAYS = ['7', '30', '90'] as const;
/** As typed, so that it is within the server's limit in miles too. */
const MAX_TYPED_TARGET = MAX_CHALLENGE_TARGET / 2;

const FormSchema = v.object({
  title: ClubChallengeFieldsSchema.entries.title,
  target: v.pipe(v.string(), v.trim(), v.digits(), v.transform(Number), v.minValue(1), v.maxValue(MAX_TYPED_TARGET)),
});
type Typed = v.InferOutput<typeof FormSchema>;

function ChallengeSheet({ clubId, onClose }: { clubId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const units = useSettings((settings) => settings.units);
  const [id] = useState(() => randomUUID());
  const [type, setType] = useState<ChallengeType>('routeCount');
  const [days, setDays] = useState<(typeof DURATIONS_DAYS)[number]>('30');
  const [isCompetition, setCompetition] = useState(false);
  const { control, handleSubmit } = useForm<v.InferInput<typeof FormSchema>, unknown, Typed>({
    resolver: valibotResolver(FormSchema),
    defaultValues: { title: '', target: '' },
  });
  const scale = type === 'distance' && units === 'mi' ? KM_PER_MILE : 1;
  const create = useChange({
    send: ({ title, target }: Typed) =>
      api.challenges.create({ id, clubId, title, type, target: target * scale, days: Number(days), isCompetition }),
    outdates: [queries.challenges.key()],
    showsFailure: true,
    onDone() {
      onClose();
      toast(t('compete.club.created'));
    },
  });
  return (
    <Sheet
      title={t('compete.club.new')}
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          label={t('compete.club.start')}
          busy={create.isPending}
          onPress={handleSubmit((typed) => create.mutate(typed))}
        />
      }
    >
      <TextField
        control={control}
        name="title"
        label={t('compete.club.name')}
        errorText={t('common.lengthError', CHALLENGE_TITLE_LENGTH)}
      />
      <Segmented
        hint={t(`compete.rule.${type}`)}
        options={CHALLENGE_TYPES.map((value) => ({ value, label: t(`compete.type.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <TextField
        control={control}
        name="target"
        inputMode="numeric"
        label={t('compete.club.target')}
        unit={type === 'distance' ? units : undefined}
        errorText={t('compete.club.targetError', { max: format.number(MAX_TYPED_TARGET) })}
      />
      <Segmented
        options={DURATIONS_DAYS.map((value) => ({ value, label: t('portfolio.days', { count: Number(value) }) }))}
        value={days}
        onChange={setDays}
      />
      <SwitchRow
        title={t('compete.club.ranked')}
        subtitle={t('compete.club.noPoints')}
        value={isCompetition}
        onChange={setCompetition}
      />
      <FailureBanner error={create.error} />
    </Sheet>
  );
}

/** For a club's owner. */
export function NewChallengeButton({ clubId }: { clubId: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button icon={Flag} label={t('compete.club.new')} onPress={() => setOpen(true)} />
      {isOpen && <ChallengeSheet clubId={clubId} onClose={() => setOpen(false)} />}
    </>
  );
}
