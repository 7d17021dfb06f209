import type { GroupDrive } from '@scenic/core/groupDrives/contract';
import type { Directions } from '@scenic/core/routing/directions';
import { useMutation } from '@tanstack/react-query';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../api/client';
import { locate } from '../device/location';
import { speech } from '../device/speech';
import { useStartDrive } from '../drive/useStartDrive';
import { RoutingFailure } from '../route/RoutingFailure';
import { routingOptionsOf } from '../route/routingOptions';
import { useSettings } from '../settings/settingsStore';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { toast } from '../ui/toast';

interface SetOffProps {
  drive: GroupDrive;
  directions: Directions;
}

function useStartGroupDrive({ drive, directions }: SetOffProps) {
  const startDrive = useStartDrive();
  const options = routingOptionsOf(useSettings());
  const plan = { directions, options, name: drive.title, routeId: drive.routeId ?? undefined };
  return {
    drive: () => startDrive({ ...plan, groupDriveId: drive.myAnswer === 'yes' ? drive.id : undefined }, 'drive'),
    preview: () => startDrive(plan, 'preview'),
  };
}

export function SetOffButtons(props: SetOffProps): ReactNode {
  const { t } = useTranslation();
  const { status, myAnswer, meetingPlace } = props.drive;
  const startDrive = useStartDrive();
  const start = useStartGroupDrive(props);
  const options = routingOptionsOf(useSettings());
  const approach = useMutation({
    async mutationFn() {
      const { position, problem } = await locate();
      if (problem) return toast(t(`device.location.${problem}.title`));
      const name = meetingPlace.name || t('groupDrives.meetingPlace');
      const waypoints = [
        { lat: position.lat, lng: position.lng },
        { ...meetingPlace, name },
      ];
      const directions = await api.routing.directions({ ...options, style: 'fastest', waypoints });
      startDrive({ directions, name, options }, 'drive');
    },
  });
  function navigateToMeeting() {
    speech.wake();
    approach.mutate();
  }
  return (
    <>
      {approach.error && <RoutingFailure error={approach.error} onRetry={navigateToMeeting} />}
      <Button
        kind={status === 'planned' && myAnswer === 'yes' ? 'primary' : 'secondary'}
        icon={MapPin}
        label={t('groupDrives.toMeeting')}
        busy={approach.isPending}
        onPress={navigateToMeeting}
      />
      {status === 'live' && (
        <Button
          kind="primary"
          icon={Navigation}
          label={t(myAnswer === 'yes' ? 'groupDrives.withConvoy' : 'groupDrives.driveRoute')}
          onPress={start.drive}
        />
      )}
    </>
  );
}

/** For looking at the route beforehand, and for driving it on another day. */
export function RouteRows(props: SetOffProps): ReactNode {
  const { t } = useTranslation();
  const start = useStartGroupDrive(props);
  return (
    <>
      <ListRow icon={CirclePlay} title={t('route.preview')} onPress={start.preview} />
      {props.drive.status !== 'live' && (
        <ListRow icon={Navigation} title={t('groupDrives.driveRoute')} onPress={start.drive} />
      )}
    </>
  );
}
