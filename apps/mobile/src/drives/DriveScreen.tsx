import { type RouteProp, useNavigation } from '@react-navigation/native';
import type { Drive } from '@scenic/core/drives/contract';
import { decodePolyline } from '@scenic/core/geo/polyline';
import { useQuery } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../i18n/i18n';
import type { StackParams } from '../shell/screens';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Figures } from '../ui/Figures';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { toast } from '../ui/toast';
import { DriveResults } from './DriveResults';
import { loggedFixes } from './fixLog';
import { pointsOf } from './record/recording';
import { TrackPlate } from './TrackPlate';
import { forgetDrive, type WaitingDrive } from './driveQueue';
import { driveQuery } from './uploads';
import { useOwnWaitingDrives } from './WaitingDrives';
import { WaitingNote } from './WaitingNote';

function Heading({ name, detail }: { name: string; detail: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="display">{name || t('drives.free')}</Text>
      <Text face="italic" color="inkSoft">
        {detail}
      </Text>
    </View>
  );
}

function Waiting({ drive }: { drive: WaitingDrive }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const { data: points } = useQuery({
    queryKey: ['loggedTrack', drive.id],
    queryFn: async () => pointsOf(await loggedFixes(drive.id)),
  });
  function discard() {
    navigation.goBack();
    forgetDrive(drive.id).catch(() => toast(t('common.keepFailed')));
  }
  return (
    <>
      <Heading name={drive.name} detail={`${format.date(drive.endedAtMs)} · ${format.distance(drive.drivenM)}`} />
      {!!points?.length && <TrackPlate points={points} />}
      <WaitingNote drive={drive} />
      <ListRow icon={Trash2} iconColor="accent" title={t('drives.discard.title')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t('drives.discard.title')}
          text={t('drives.discard.text')}
          action={t('common.delete')}
          onConfirm={discard}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Kept({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const points = useMemo(() => decodePolyline(drive.trackPolyline), [drive.trackPolyline]);
  const [startMs, endMs] = [Date.parse(drive.startedAt), Date.parse(drive.endedAt)];
  return (
    <>
      <Heading name={drive.name} detail={`${format.date(startMs)}, ${format.time(startMs)}–${format.time(endMs)}`} />
      <TrackPlate points={points} />
      <Figures
        figures={[
          { label: t('drive.summary.distance'), value: format.distance(drive.distanceKm * 1000) },
          { label: t('common.figure.duration'), value: format.duration((endMs - startMs) / 1000) },
        ]}
      />
      <DriveResults drive={drive} />
    </>
  );
}

export function DriveScreen({ route }: { route: RouteProp<StackParams, 'Drive'> }): ReactNode {
  const { t } = useTranslation();
  const { driveId } = route.params;
  const waiting = useOwnWaitingDrives().find(({ id }) => id === driveId);
  const query = useQuery({ ...driveQuery(driveId), enabled: !waiting });
  return (
    <Screen title={t('drive.summary.title')}>
      {waiting ? <Waiting drive={waiting} /> : <Loaded query={query}>{(drive) => <Kept drive={drive} />}</Loaded>}
    </Screen>
  );
}
