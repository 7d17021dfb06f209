import Route from 'lucide-react-native/icons/route';
import Scissors from 'lucide-react-native/icons/scissors';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureOf } from '../api/failure';
import { measuresOf } from '../discover/RouteCard';
import { useFormat } from '../i18n/i18n';
import { RoutePicker } from '../library/RoutePicker';
import { TrimPreview } from '../library/TrimPreview';
import { space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { FailureNotice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { type Attachment, attachmentOf } from './openComposer';
import type { RoutePreview } from './useRoutePreview';

const ENDS = ['keepStart', 'keepEnd'] as const;

interface RouteFieldProps {
  attachment: Attachment;
  preview: RoutePreview;
  onChange: (attachment: Attachment) => void;
  /** Follows the preview of a trimmed copy. */
  nameField: ReactNode;
}

export function RouteField({ attachment, preview, onChange, nameField }: RouteFieldProps): ReactNode {
  const { isWanted, route, trim, error, retry } = preview;
  const { t } = useTranslation();
  const format = useFormat();
  const [isChoosing, setChoosing] = useState(false);
  const isTooShort = failureOf(error) === 'TOO_SHORT';
  return (
    <Section title={t('route.title')} gap={space.md}>
      {isWanted ? (
        <ListRow
          icon={Route}
          title={route?.name ?? t('route.title')}
          subtitle={route && measuresOf(route, format)}
          trailing={<IconButton icon={X} label={t('feed.compose.removeRoute')} onPress={() => onChange({})} />}
        />
      ) : (
        <Button icon={Route} label={t('feed.compose.addRoute')} onPress={() => setChoosing(true)} />
      )}
      {isWanted && !route && !error && <ListSkeleton />}
      {!route && !!error && !isTooShort && <FailureNotice error={error} onRetry={retry} />}
      {isTooShort && <Banner icon={Scissors} text={t('library.publish.tooShort')} />}
      {trim && (
        <>
          <TrimPreview {...trim} />
          <Text variant="small" color="inkSoft">
            {t('feed.compose.trimmed')}
          </Text>
          {nameField}
        </>
      )}
      {(trim || isTooShort) && (
        <View>
          {ENDS.map((end) => (
            <SwitchRow
              key={end}
              title={t(`library.publish.${end}`)}
              value={attachment[end] ?? false}
              onChange={(isKept) => onChange({ ...attachment, [end]: isKept })}
            />
          ))}
        </View>
      )}
      {isChoosing && (
        <RoutePicker
          onClose={() => setChoosing(false)}
          onPick={(picked) => {
            setChoosing(false);
            onChange(attachmentOf(picked));
          }}
        />
      )}
    </Section>
  );
}
