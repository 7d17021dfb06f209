import type { Bounds } from '@scenic/core/geo/latLng';
import type { StyleSpecification } from 'maplibre-gl';
import type { ReactElement } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { Follow, MapLine, MapMarker, MapViewProps } from './mapProps';
import type { OverlayData, OverlayLayer } from './overlays';

export type CameraTarget = { padding: EdgeInsets } & ({ bounds: Bounds; follow?: undefined } | { follow: Follow });

export interface PlacedView extends Pick<MapMarker, 'id' | 'at' | 'onPress' | 'onDrop'> {
  /** Changes when the view looks different. Android draws it to a bitmap once. */
  look: string;
  view: ReactElement;
}

/** What each platform's MapLibre is asked to draw. `MapView` works all of it out. */
export interface CanvasProps extends Pick<
  MapViewProps,
  'insets' | 'onPress' | 'onDragLine' | 'onUserPan' | 'onUserView'
> {
  baseStyle: StyleSpecification;
  layers: OverlayLayer[];
  data: OverlayData;
  lines: readonly MapLine[];
  views: PlacedView[];
  /** The camera moves when this is a new object. */
  camera: CameraTarget | undefined;
  firstCamera: CameraTarget;
  onBearing: (bearingDeg: number) => void;
}

export const FIT_DURATION_MS = 500;
export const MAX_ZOOM = 18;
