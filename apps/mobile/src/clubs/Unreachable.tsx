import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../account/accountStore';
import { GuestInvitation } from '../account/GuestInvitation';
import { failureOf } from '../api/failure';
import { FailureNotice, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ListSkeleton } from '../ui/Skeleton';

/** What was fetched before is then no longer theirs to see. An id that the server cannot read is a broken link. */
export const isRefused = (error: unknown): boolean =>
  !!error && ['NOT_FOUND', 'BAD_REQUEST'].includes(failureOf(error));

/** Stands in for a club's screen that is loading, has failed, or is not for this driver. */
export function Unreachable({
  title,
  error,
  onRetry,
}: {
  title: string;
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isGuest = useProfile() === null;
  function content() {
    if (isGuest) return <GuestInvitation />;
    if (isRefused(error)) return <Notice icon={Lock} title={t('clubs.closed.title')} text={t('clubs.closed.text')} />;
    return error ? <FailureNotice error={error} onRetry={onRetry} /> : <ListSkeleton />;
  }
  return <Screen title={title}>{content()}</Screen>;
}
