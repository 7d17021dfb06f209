import type { Opinions } from '@scenic/core/opinions/contract';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '../moderation/ReportMenu';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

/** Asks which tag, then offers to report it or to block a driver who gave it. */
export function ReportTags({ tags }: { tags: Opinions['othersTags'] }): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'closed' | 'choosing' | (typeof tags)[number]>('closed');
  const close = () => setStep('closed');
  if (tags.length === 0) return null;
  return (
    <>
      <Chip acts icon={Flag} label={t('moderation.report.tag')} onPress={() => setStep('choosing')} />
      {step === 'choosing' && (
        <Sheet title={t('moderation.report.tag')} onClose={close}>
          {tags.map((given) => (
            <ListRow key={given.id} opens title={given.tag} onPress={() => setStep(given)} />
          ))}
        </Sheet>
      )}
      {typeof step === 'object' && (
        <ReportSheet targetType="tag" targetId={step.id} author={step.author} onClose={close} />
      )}
    </>
  );
}
