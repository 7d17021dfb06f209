import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { REPORT_EVERY_MS } from '@scenic/core/convoy/contract';
import { arrangeConvoy } from '@scenic/core/convoy/convoy';
import type { GroupDrive } from '@scenic/core/groupDrives/contract';
import type { Directions } from '@scenic/core/routing/directions';
import { useQuery } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useProfile } from '../account/accountStore';
import { queries } from '../api/client';
import { isRefused, Unreachable } from '../clubs/Unreachable';
import { convoyMarkers } from '../convoy/markers';
import { useFormat } from '../i18n/i18n';
import { lineOf } from '../map/routeShapes';
import { ReportMenu } from '../moderation/ReportMenu';
import { type Cursor, useCursor } from '../route/cursor';
import { FactLine } from '../route/FactLine';
import { RouteBody, RouteBodySkeleton } from '../route/RouteBody';
import { useCursorPlace } from '../route/RouteMap';
import type { StackParams } from '../shell/screens';
import { space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { MapSheetLayout } from '../ui/MapSheetLayout';
import { FailureNotice } from '../ui/Notice';
import { BackButton } from '../ui/Screen';
import { SheetScroll } from '../ui/SheetScroll';
import { Text } from '../ui/Text';
import { Attendees } from './Attendees';
import { ClosureCheck } from './ClosureCheck';
import { lineQuery, STATUS_POLL_MS } from './driveQueries';
import { DriveMark } from './DriveRow';
import { MemberRows, OrganiserRows } from './DriveRows';
import { MeetingMap } from './MeetingMap';
import { meetingTime } from './meetingTime';
import { Rsvp } from './Rsvp';
import { RouteRows, SetOffButtons } from './SetOffButtons';
import { isAhead } from './status';

export function GroupDriveScreen({ route, navigation }: NativeStackScreenProps<StackParams, 'GroupDrive'>): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const enabled = useProfile() !== null && isFocused;
  const { data, error, refetch } = useQuery(
    queries.groupDrives.get.queryOptions({ input: { id: route.params.id }, enabled, refetchInterval: STATUS_POLL_MS }),
  );
  useEffect(() => navigation.setOptions({ title: data?.title }), [navigation, data?.title]);
  if (!data || isRefused(error)) return <Unreachable title={t('groupDrives.title')} error={error} onRetry={refetch} />;
  return <DrivePage drive={data} />;
}

function DrivePage({ drive }: { drive: GroupDrive }): ReactNode {
  const { t } = useTranslation();
  const cursor = useCursor();
  const { data: directions, error, refetch } = useQuery(lineQuery(drive));
  const { title, note, organiser, meetingPlace, status } = drive;
  return (
    <MapSheetLayout
      map={(insets) => directions && <LiveMap drive={drive} directions={directions} cursor={cursor} insets={insets} />}
      controls={<BackButton kind="floating" />}
      header={<Heading drive={drive} />}
      footer={directions && isAhead(drive) && <SetOffButtons drive={drive} directions={directions} />}
    >
      <SheetScroll>
        {status === 'cancelled' && <Banner icon={CalendarX} text={t('groupDrives.news.cancelled', { title })} />}
        {isAhead(drive) && <Rsvp drive={drive} />}
        <View style={styles.facts}>
          <FactLine
            icon={MapPin}
            color="inkSoft"
            text={t('groupDrives.meetsAt', { place: meetingPlace.name || t('groupDrives.routeStart') })}
          />
          {organiser && (
            <FactLine icon={UserRound} color="inkSoft" text={t('groupDrives.by', { name: organiser.displayName })} />
          )}
          {isAhead(drive) && <ClosureCheck closures={drive.closures} />}
          {note !== '' && <Text selectable>{note}</Text>}
          <MemberRows drive={drive} directions={directions} />
        </View>
        {drive.canManage && isAhead(drive) && <OrganiserRows drive={drive} />}
        <Attendees drive={drive} />
        {directions ? (
          <RouteBody
            name={title}
            directions={directions}
            cursor={cursor}
            actions={<RouteRows drive={drive} directions={directions} />}
          />
        ) : error ? (
          <FailureNotice error={error} onRetry={refetch} />
        ) : (
          <RouteBodySkeleton />
        )}
      </SheetScroll>
    </MapSheetLayout>
  );
}

function Heading({ drive }: { drive: GroupDrive }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {drive.title}
        </Text>
        <Text variant="small" color="inkSoft">
          {`${meetingTime(drive, t, format)} · ${t('groupDrives.goingCount', { count: drive.goingCount })} · `}
          <DriveMark drive={drive} />
        </Text>
      </View>
      {drive.organiser && <ReportMenu targetType="groupDrive" targetId={drive.id} author={drive.organiser} />}
    </View>
  );
}

interface LiveMapProps {
  drive: GroupDrive;
  directions: Directions;
  cursor: Cursor;
  insets: EdgeInsets;
}

function LiveMap({
  drive: { id, status, myAnswer, meetingPlace },
  directions,
  cursor,
  insets,
}: LiveMapProps): ReactNode {
  const { t } = useTranslation();
  const enabled = useIsFocused() && status === 'live' && myAnswer === 'yes';
  const { data, isError } = useQuery(
    queries.convoy.get.queryOptions({ input: { id }, enabled, refetchInterval: REPORT_EVERY_MS, staleTime: 0 }),
  );
  const convoy = enabled && !isError ? data : undefined;
  const { lengthM } = lineOf(directions);
  return (
    <MeetingMap
      directions={directions}
      meetingPlace={meetingPlace}
      insets={insets}
      cursor={useCursorPlace(cursor, directions)}
      cars={convoy && convoyMarkers(arrangeConvoy({ ...convoy, lengthM }, []), convoy.regroup, t)}
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', paddingHorizontal: space.lg, paddingBottom: space.md },
  words: { flex: 1, gap: space.xs },
  facts: { gap: space.sm },
});
