import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import {
  type Club,
  CLUB_DESCRIPTION_LENGTH,
  CLUB_NAME_LENGTH,
  type ClubFields,
  ClubFieldsSchema,
} from '@scenic/core/clubs/contract';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { api, queries } from '../api/client';
import { useChange } from '../api/useChange';
import { Button } from '../ui/Button';
import { FailureBanner } from '../ui/FailureBanner';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

const resolver = valibotResolver(v.required(ClubFieldsSchema));

/** Founds a club, or edits the one given. */
export function ClubSheet({ club, onClose }: { club?: Club; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [clubId] = useState(() => club?.id ?? randomUUID());
  const { control, handleSubmit } = useForm<ClubFields>({
    resolver,
    defaultValues: { name: club?.name ?? '', description: club?.description ?? '' },
  });
  const save = useChange({
    send: (fields: ClubFields): Promise<unknown> =>
      club ? api.clubs.update({ clubId, ...fields }) : api.clubs.create({ id: clubId, ...fields }),
    outdates: [queries.clubs.key()],
    showsFailure: true,
    onDone() {
      onClose();
      if (!club) navigation.navigate('Club', { clubId, tab: 'members' });
    },
  });
  const submit = handleSubmit((fields) => save.mutate(fields));
  return (
    <Sheet
      title={t(club ? 'clubs.edit' : 'clubs.create')}
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          label={t(club ? 'common.save' : 'clubs.create')}
          busy={save.isPending}
          onPress={submit}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        autoFocus={!club}
        label={t('clubs.name')}
        errorText={t('common.lengthError', CLUB_NAME_LENGTH)}
      />
      <TextField
        control={control}
        name="description"
        multiline
        label={t('clubs.description')}
        hint={t('clubs.privateHint')}
        errorText={t('common.lengthError', CLUB_DESCRIPTION_LENGTH)}
      />
      <FailureBanner error={save.error} />
    </Sheet>
  );
}
