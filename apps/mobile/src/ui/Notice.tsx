import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Failure, failureOf } from '../api/failure';
import { space } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: Glyph;
  title: string;
  text?: string;
  action?: ButtonProps;
}

/** Stands in for content that is empty or missing, and says what to do next. */
export function Notice({ icon, title, text, action }: NoticeProps): ReactNode {
  return (
    <View role="status" style={styles.notice}>
      <Icon icon={icon} color="inkSoft" size={30} />
      <Text variant="heading" centered>
        {title}
      </Text>
      {text !== undefined && (
        <Text color="inkSoft" centered>
          {text}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const ICONS = { offline: CloudOff, timeout: Hourglass, busy: Hourglass, other: TriangleAlert };

/** The part of the `common.failure` strings that explains a failure. */
export function failureKind(failure: Failure): keyof typeof ICONS {
  if (failure === 'offline' || failure === 'timeout') return failure;
  return failure === 'TOO_MANY_REQUESTS' ? 'busy' : 'other';
}

export function FailureNotice({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const kind = failureKind(failureOf(error));
  return (
    <Notice
      icon={ICONS[kind]}
      title={t(`common.failure.${kind}.title`)}
      text={t(`common.failure.${kind}.text`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { width: '100%', maxWidth: 380, alignSelf: 'center', alignItems: 'center', gap: space.sm, padding: space.xl },
  action: { marginTop: space.sm },
});
