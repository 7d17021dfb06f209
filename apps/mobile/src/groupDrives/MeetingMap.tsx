import type { MeetingPlace } from '@scenic/core/groupDrives/contract';
import type { LatLng } from '@scenic/core/geo/latLng';
import type { Directions } from '@scenic/core/routing/directions';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { boundsAround } from '../map/geometry';
import type { MapMarker } from '../map/mapProps';
import { MapView } from '../map/MapView';
import { lineOf, routeLines } from '../map/routeShapes';
import { stopMarkers } from '../route/RouteMap';

interface MeetingMapProps {
  directions: Directions;
  meetingPlace: MeetingPlace;
  insets: EdgeInsets;
  cars?: readonly MapMarker[];
  cursor?: LatLng;
  onPress?: (at: LatLng) => void;
}

export function MeetingMap({ directions, meetingPlace, cars = [], ...map }: MeetingMapProps): ReactNode {
  const { t } = useTranslation();
  const lines = useMemo(() => routeLines(directions), [directions]);
  const fit = useMemo(() => boundsAround([...lineOf(directions).points, meetingPlace]), [directions, meetingPlace]);
  const label = t('groupDrives.meetingPlace');
  const meeting: MapMarker = { id: 'meeting', at: meetingPlace, kind: 'place', icon: Users, selected: true, label };
  const markers = [...stopMarkers(directions, t), meeting, ...cars];
  return <MapView {...map} fit={fit} lines={lines} markers={markers} showBestRoads={false} />;
}
