import { useNavigation } from '@react-navigation/native';
import type { GroupDriveSummary } from '@scenic/core/groupDrives/contract';
import { useQuery } from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queries } from '../api/client';
import { Pane } from '../clubs/Pane';
import { ClubChallenges } from '../compete/challenges/ClubChallenges';
import { Button } from '../ui/Button';
import { FailureNotice, Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { ListSkeleton } from '../ui/Skeleton';
import { STATUS_POLL_MS } from './driveQueries';
import { DriveRow } from './DriveRow';
import { isAhead } from './status';

function Drives({ title, drives }: { title: string; drives: GroupDriveSummary[] }): ReactNode {
  if (drives.length === 0) return null;
  return (
    <Section title={title}>
      {drives.map((drive) => (
        <DriveRow key={drive.id} drive={drive} />
      ))}
    </Section>
  );
}

export function ClubDrives({ clubId }: { clubId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, refetch } = useQuery(
    queries.groupDrives.list.queryOptions({ input: { clubId }, refetchInterval: STATUS_POLL_MS }),
  );
  const drives = data?.items ?? [];
  const schedule = () => navigation.navigate('GroupDriveForm', { clubId });
  return (
    <Pane footer={<Button kind="primary" icon={CalendarPlus} label={t('groupDrives.form.new')} onPress={schedule} />}>
      {!data && (error ? <FailureNotice error={error} onRetry={refetch} /> : <ListSkeleton />)}
      {data && !drives.some(isAhead) && (
        <Notice icon={CalendarDays} title={t('groupDrives.empty.title')} text={t('groupDrives.empty.text')} />
      )}
      <Drives title={t('groupDrives.upcoming')} drives={drives.filter(isAhead)} />
      <ClubChallenges clubId={clubId} />
      <Drives title={t('groupDrives.past')} drives={drives.filter((drive) => !isAhead(drive))} />
    </Pane>
  );
}
