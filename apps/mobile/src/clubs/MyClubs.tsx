import { useNavigation } from '@react-navigation/native';
import type { Club } from '@scenic/core/clubs/contract';
import { useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queries } from '../api/client';
import { STATUS_POLL_MS } from '../groupDrives/driveQueries';
import { DriveRow } from '../groupDrives/DriveRow';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Button, ButtonRow } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { FailureNotice, Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ClubSheet } from './ClubSheet';
import { JoinSheet } from './JoinSheet';
import { Pane } from './Pane';

const DRIVES_SHOWN = 3;

export function MyClubs(): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useQuery(queries.clubs.list.queryOptions());
  const drives =
    useQuery(queries.groupDrives.upcoming.queryOptions({ refetchInterval: STATUS_POLL_MS })).data?.items ?? [];
  const [sheet, setSheet] = useState<'create' | 'join'>();
  const close = () => setSheet(undefined);
  const clubs = data?.items;

  function list() {
    if (!clubs) return error ? <FailureNotice error={error} onRetry={refetch} /> : <ListSkeleton />;
    if (clubs.length === 0) return <Notice icon={Users} title={t('clubs.empty.title')} text={t('clubs.empty.text')} />;
    return (
      <Section title={t('clubs.mine')}>
        {clubs.map((club) => (
          <ClubRow key={club.id} club={club} />
        ))}
      </Section>
    );
  }

  return (
    <Pane>
      {drives.length > 0 && (
        <Section title={t('groupDrives.upcoming')}>
          {drives.slice(0, DRIVES_SHOWN).map((drive) => (
            <DriveRow key={drive.id} drive={drive} clubName={clubs?.find(({ id }) => id === drive.clubId)?.name} />
          ))}
        </Section>
      )}
      {list()}
      <ButtonRow>
        <Button fill label={t('clubs.join.open')} onPress={() => setSheet('join')} />
        <Button fill label={t('clubs.create')} onPress={() => setSheet('create')} />
      </ButtonRow>
      {sheet === 'create' && <ClubSheet onClose={close} />}
      {sheet === 'join' && <JoinSheet onClose={close} />}
    </Pane>
  );
}

function ClubRow({ club: { id, name, memberCount, unreadCount } }: { club: Club }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasUnread = unreadCount > 0;
  const open = () => navigation.navigate('Club', { clubId: id, tab: hasUnread ? 'chat' : undefined });
  return (
    <ListRow
      opens={!hasUnread}
      icon={Users}
      title={name}
      subtitle={t('clubs.memberCount', { count: memberCount })}
      onPress={open}
      trailing={
        hasUnread && (
          <Touchable role="button" feedback="dim" hitSlop={space.md} onPress={open} style={styles.unread}>
            <Text variant="small" face="semibold" color="onAccent">
              {t('chat.unread', { count: unreadCount })}
            </Text>
          </Touchable>
        )
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  unread: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.plate,
    backgroundColor: colors.accent,
  },
}));
