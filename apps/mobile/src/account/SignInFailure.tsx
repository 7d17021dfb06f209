import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureOf } from '../api/failure';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { failureKind } from '../ui/Notice';

export function SignInFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const failure = failureOf(error);
  const text =
    failure === 'MAIL_UNAVAILABLE'
      ? t('account.failure.mail')
      : failure === 'TOO_MANY_REQUESTS'
        ? t('account.failure.tooOften')
        : t(`common.failure.${failureKind(failure)}.text`);
  return (
    <Banner icon={TriangleAlert} color="accent" title={t('account.failure.title')} text={text}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </Banner>
  );
}
