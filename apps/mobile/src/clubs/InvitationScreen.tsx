import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../account/accountStore';
import { queries } from '../api/client';
import { failureOf } from '../api/failure';
import type { StackParams } from '../shell/screens';
import { FailureBanner } from '../ui/FailureBanner';
import { FailureNotice, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ListSkeleton } from '../ui/Skeleton';
import { usePendingInvite } from './pendingInvite';
import { useJoin } from './useJoin';

/** Where an invite link or its QR code leads. Nobody joins without a tap, since the club will see their name. */
export function InvitationScreen({
  route: { params },
  navigation,
}: NativeStackScreenProps<StackParams, 'Invitation'>): ReactNode {
  const { t } = useTranslation();
  const { code } = params;
  const enabled = useProfile()?.onboarded === true;
  const { data, error, refetch } = useQuery(
    queries.clubs.invitation.queryOptions({ input: { inviteCode: code }, enabled }),
  );
  const join = useJoin((clubId) => navigation.replace('Club', { clubId }));

  useEffect(() => {
    usePendingInvite.setState({ code: enabled ? null : code });
    return navigation.addListener('beforeRemove', () => usePendingInvite.setState({ code: null }));
  }, [code, enabled, navigation]);

  function content() {
    if (!enabled) {
      const action = {
        kind: 'primary',
        label: t('account.signIn'),
        onPress: () => navigation.navigate('Welcome'),
      } as const;
      return <Notice icon={Users} title={t('clubs.invited.title')} text={t('clubs.invited.text')} action={action} />;
    }
    if (error && failureOf(error) === 'NOT_FOUND') {
      return <Notice icon={KeyRound} title={t('clubs.join.unknown.title')} text={t('clubs.join.unknown.text')} />;
    }
    if (!data) return error ? <FailureNotice error={error} onRetry={refetch} /> : <ListSkeleton rows={2} />;
    return (
      <Notice
        icon={Users}
        title={data.name}
        text={`${data.description}\n${t('clubs.memberCount', { count: data.memberCount })}`.trim()}
        action={{
          kind: 'primary',
          label: t('clubs.join.action'),
          busy: join.isPending,
          onPress: () => join.mutate(code),
        }}
      />
    );
  }

  return (
    <Screen title={t('clubs.invited.screen')}>
      {content()}
      <FailureBanner error={join.error} />
    </Screen>
  );
}
