import { useNavigation } from '@react-navigation/native';
import type { Club, ClubMember } from '@scenic/core/clubs/contract';
import { useQuery } from '@tanstack/react-query';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../account/accountStore';
import { api, queries } from '../api/client';
import { useFormat } from '../i18n/i18n';
import { ReportSheet } from '../moderation/ReportMenu';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { FailureNotice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { ClubSheet } from './ClubSheet';
import { ConfirmedRow } from './ConfirmedRow';
import { InviteSheet } from './InviteSheet';
import { Pane } from './Pane';
import { ReportOwnerRow } from './ReportOwnerRow';

export function Members({ club }: { club: Club }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const myId = useProfile()?.id;
  const { data, error, refetch } = useQuery(queries.clubs.members.queryOptions({ input: { clubId: club.id } }));
  const [chosen, setChosen] = useState<ClubMember>();
  const [sheet, setSheet] = useState<'invite' | 'edit'>();
  const close = () => setSheet(undefined);
  const isOwner = club.ownerId === myId;
  const invite = () => setSheet('invite');

  return (
    <Pane
      footer={isOwner && <Button kind="primary" icon={UserPlus} label={t('clubs.invite.title')} onPress={invite} />}
    >
      {club.description !== '' && <Text selectable>{club.description}</Text>}
      <Section
        title={t('clubs.memberCount', { count: club.memberCount })}
        hint={isOwner ? undefined : t('clubs.invite.byOwner')}
      >
        {!data && (error ? <FailureNotice error={error} onRetry={refetch} /> : <ListSkeleton />)}
        {data?.items.map((member) => (
          <ListRow
            key={member.id}
            icon={member.role === 'owner' ? Crown : UserRound}
            title={member.displayName}
            subtitle={
              member.role === 'owner'
                ? t('clubs.owner')
                : t('clubs.since', { date: format.date(new Date(member.joinedAt)) })
            }
            opens={member.id !== myId}
            onPress={member.id === myId ? undefined : () => setChosen(member)}
          />
        ))}
      </Section>
      <Section title={t('clubs.club')}>
        {isOwner && <ListRow icon={Pencil} title={t('clubs.edit')} onPress={() => setSheet('edit')} />}
        <ReportOwnerRow clubId={club.id} targetType="club" targetId={club.id} title={t('moderation.report.club')} />
        <ExitRow club={club} isOwner={isOwner} />
      </Section>
      {sheet === 'edit' && <ClubSheet club={club} onClose={close} />}
      {sheet === 'invite' && club.inviteCode && <InviteSheet club={club} code={club.inviteCode} onClose={close} />}
      {chosen && (
        <MemberSheet clubId={club.id} member={chosen} isOwner={isOwner} onClose={() => setChosen(undefined)} />
      )}
    </Pane>
  );
}

function ExitRow({ club, isOwner }: { club: Club; isOwner: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isOwner && club.memberCount > 1) {
    return <ListRow icon={LogOut} title={t('clubs.leave.title')} subtitle={t('clubs.leave.transferFirst')} />;
  }
  const exit = isOwner ? 'delete' : 'leave';
  return (
    <ConfirmedRow
      icon={isOwner ? Trash2 : LogOut}
      words={t(`clubs.${exit}`, { returnObjects: true })}
      // Leaves the screen at once, before the news that the club is gone can reach it.
      send={() => api.clubs[exit]({ clubId: club.id }).then(navigation.goBack)}
      outdates={[queries.clubs.key(), queries.groupDrives.key()]}
    />
  );
}

interface MemberSheetProps {
  clubId: string;
  member: ClubMember;
  isOwner: boolean;
  onClose: () => void;
}

function MemberSheet({ clubId, member, isOwner, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isReporting, setReporting] = useState(!isOwner);
  if (isReporting) return <ReportSheet targetType="user" targetId={member.id} author={member} onClose={onClose} />;
  const input = { clubId, userId: member.id };
  const change = { outdates: [queries.clubs.key()], onDone: onClose };
  const name = member.displayName;
  return (
    <Sheet title={name} onClose={onClose}>
      <View>
        <ConfirmedRow
          icon={Crown}
          words={t('clubs.transfer', { name, returnObjects: true })}
          send={() => api.clubs.transfer(input)}
          {...change}
        />
        <ConfirmedRow
          icon={UserMinus}
          words={t('clubs.remove', { name, returnObjects: true })}
          send={() => api.clubs.removeMember(input)}
          {...change}
        />
        <ListRow opens icon={Flag} title={t('clubs.report')} onPress={() => setReporting(true)} />
      </View>
    </Sheet>
  );
}
