import type { Bounds, LatLng } from '@scenic/core/geo/latLng';
import type { MeasuredLine } from '@scenic/core/geo/line';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { Glyph } from '../ui/Icon';

export type LineKind =
  /** The chosen line. */
  | 'route'
  | 'alternative'
  /** One of many in a list: thinner. `quiet` is thinner still. */
  | 'overview'
  | 'quiet'
  /** A part of the route that lies on none of our roads. */
  | 'unmatched'
  /** A jump between two segments of a track. */
  | 'gap'
  /** An imported file's own line, where the route leaves it. */
  | 'original'
  | 'driven';

export interface MapLine {
  id: string;
  kind: LineKind;
  points: readonly LatLng[];
}

export interface MapMarker {
  id: string;
  at: LatLng;
  /** For a screen reader. */
  label: string;
  /** `end` is a filled disc and `stop` an open one, both for `text`; `place` holds an `icon`; `dot` and `pin` are bare. A `car` of the convoy holds initials. */
  kind: 'end' | 'stop' | 'place' | 'dot' | 'pin' | 'car' | 'staleCar';
  text?: string;
  icon?: Glyph;
  selected?: boolean;
  onPress?: () => void;
  /** Makes it draggable. */
  onDrop?: (at: LatLng) => void;
}

export interface Follow extends LatLng {
  headingDeg: number;
  zoom: number;
  pitch: number;
  durationMs: number;
}

export interface Driver extends LatLng {
  /** Null draws a dot instead of an arrow. */
  headingDeg: number | null;
  isEstimated?: boolean;
}

export interface MapViewProps {
  /** The edges that other things cover. Fits, the followed point and the credit stay inside them. */
  insets: EdgeInsets;
  /** Shown north up, again whenever its values change. Undefined leaves the view alone, or at first shows the installed map. */
  fit?: Bounds;
  /** Overrides `fit`. The camera glides evenly to each new value, and `driver` is drawn still at its focus. */
  follow?: Follow;
  driver?: Driver;
  /** Keep the array's identity between renders: a new one is tiled again. */
  lines?: readonly MapLine[];
  /** Draws this line as the route, dimmed up to `atM`. Cheap to change with every fix. */
  progress?: { line: MeasuredLine; atM: number };
  markers?: readonly MapMarker[];
  /** A dot that is cheap to move. */
  cursor?: LatLng;
  showBestRoads?: boolean;
  /** `line` is the nearest one under the finger. */
  onPress?: (at: LatLng, line: MapLine | undefined) => void;
  /** Lets the `route` line be pulled elsewhere. On a phone a long press gives both at one place, for a marker to drag. */
  onDragLine?: (from: LatLng, to: LatLng) => void;
  /** The user has begun to move the map. */
  onUserPan?: () => void;
  /** The user has moved the map, and this is the part of it within the insets. */
  onUserView?: (bounds: Bounds) => void;
}
