import { i18n } from '../i18n/i18n';
import { failureKind } from '../ui/Notice';
import { toast } from '../ui/toast';
import { failureOf } from './failure';

/** Why the server did not take a change. */
export function failureText(error: unknown): string {
  const failure = failureOf(error);
  if (failure === 'UNAUTHORIZED') return i18n.t('account.welcome.expiry.title');
  if (failure === 'NOT_FOUND') return i18n.t('common.refused.gone');
  if (failure === 'LIMIT_REACHED') return i18n.t('common.refused.limit');
  return i18n.t(`common.failure.${failureKind(failure)}.text`);
}

export const toastFailure = (error: unknown): void => toast(failureText(error));
