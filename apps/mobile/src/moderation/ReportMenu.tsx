import { REPORT_REASONS, type ReportReason, type ReportTarget } from '@scenic/core/moderation/contract';
import type { Author } from '@scenic/core/profile/profile';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../account/accountStore';
import { whenSignedIn } from '../account/welcomeFlow';
import { api } from '../api/client';
import { useChange } from '../api/useChange';
import { FailureBanner } from '../ui/FailureBanner';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { toast } from '../ui/toast';

/** A block changes what every list holds, and the empty key matches them all. */
export const EVERYTHING = [[]];

interface ReportMenuProps extends ReportTarget {
  author: Author;
}

/** Stands beside anything that another driver wrote. It draws nothing beside one's own. */
export function ReportMenu(props: ReportMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (useProfile()?.id === props.author.id) return null;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        color="inkSoft"
        label={t('moderation.menu', { name: props.author.displayName })}
        onPress={() => whenSignedIn(() => setOpen(true))}
      />
      {isOpen && <ReportSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

export function ReportSheet({ author, onClose, ...target }: ReportMenuProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isReporting, setReporting] = useState(false);
  const block = useChange({
    send: () => api.moderation.block({ userId: author.id }),
    outdates: EVERYTHING,
    showsFailure: true,
    onDone() {
      onClose();
      toast(t('moderation.block.done', { name: author.displayName }));
    },
  });
  const report = useChange({
    send: (reason: ReportReason) => api.moderation.report({ ...target, reason }),
    outdates: [],
    showsFailure: true,
    onDone() {
      onClose();
      toast(t('moderation.report.done'));
    },
  });
  return (
    <Sheet title={isReporting ? t('moderation.report.why') : author.displayName} onClose={onClose}>
      <FailureBanner error={report.error ?? block.error} />
      {isReporting ? (
        <View>
          <Text variant="small" color="inkSoft">
            {t('moderation.report.hint')}
          </Text>
          {REPORT_REASONS.map((reason) => (
            <ListRow key={reason} title={t(`moderation.reason.${reason}`)} onPress={() => report.mutate(reason)} />
          ))}
        </View>
      ) : (
        <View>
          <ListRow opens icon={Flag} title={t('moderation.report.title')} onPress={() => setReporting(true)} />
          <ListRow
            icon={Ban}
            iconColor="accent"
            title={t('moderation.block.title', { name: author.displayName })}
            subtitle={t('moderation.block.hint')}
            onPress={() => block.mutate()}
          />
        </View>
      )}
    </Sheet>
  );
}
