import {
  Camera,
  type CameraStop,
  GeoJSONSource,
  Layer,
  type LayerProps,
  Map as NativeMap,
  type MapProps,
  type MapRef,
  ViewAnnotation,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { boundsOf } from '@scenic/core/geo/latLng';
import { type ReactNode, useRef, useState } from 'react';
import { type CameraTarget, type CanvasProps, FIT_DURATION_MS, MAX_ZOOM } from './canvasProps';
import { fromLngLat, lineAt, toLngLat } from './geometry';
import { LABELS_START, OVERLAY_SOURCES, type OverlayLayer } from './overlays';

function viewOf(target: CameraTarget) {
  const { follow, padding } = target;
  if (!follow) return { bounds: target.bounds, padding, bearing: 0, pitch: 0 };
  return { center: toLngLat(follow), padding, bearing: follow.headingDeg, pitch: follow.pitch, zoom: follow.zoom };
}

const stopFor = (target: CameraTarget): CameraStop => ({
  ...viewOf(target),
  duration: target.follow?.durationMs ?? FIT_DURATION_MS,
  easing: target.follow ? 'linear' : 'ease',
});

/** Each line names the next, which keeps their order whichever source is added first. */
function layerAbove(layer: OverlayLayer, layers: OverlayLayer[]): string | undefined {
  if (layer.type !== 'line') return undefined;
  const next = layers.at(layers.indexOf(layer) + 1);
  return next?.type === 'line' ? next.id : LABELS_START;
}

export function MapCanvas({ baseStyle, layers, data, lines, views, camera, insets, ...props }: CanvasProps): ReactNode {
  const map = useRef<MapRef>(null);
  const size = useRef({ width: 0, height: 0 });
  const [firstView] = useState(() => viewOf(props.firstCamera));

  async function touched(lngLat: number[]) {
    const at = fromLngLat(lngLat);
    return { at, line: map.current ? lineAt(lines, at, await map.current.getZoom()) : undefined };
  }

  async function reportView({ bearing, userInteraction }: ViewStateChangeEvent) {
    props.onBearing(bearing);
    if (!userInteraction || !props.onUserView || !map.current) return;
    const corners = await Promise.all([
      map.current.unproject([insets.left, insets.top]),
      map.current.unproject([size.current.width - insets.right, size.current.height - insets.bottom]),
    ]);
    props.onUserView(boundsOf(corners.map(fromLngLat)));
  }

  return (
    <NativeMap
      ref={map}
      // The two MapLibre packages declare the same style format from different releases of its types.
      mapStyle={baseStyle as MapProps['mapStyle']}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
      onPress={({ nativeEvent }) => void touched(nativeEvent.lngLat).then(({ at, line }) => props.onPress?.(at, line))}
      onLongPress={({ nativeEvent }) =>
        void touched(nativeEvent.lngLat).then(({ at, line }) => line?.kind === 'route' && props.onDragLine?.(at, at))
      }
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && props.onUserPan?.()}
      onRegionDidChange={({ nativeEvent }) => void reportView(nativeEvent)}
    >
      <Camera initialViewState={firstView} maxZoom={MAX_ZOOM} {...(camera && stopFor(camera))} />
      {OVERLAY_SOURCES.map((source) => (
        // After a change of style, Android restores only the layers that are children of a source.
        <GeoJSONSource key={source} id={source} data={data[source]}>
          {layers
            .filter((layer) => layer.source === source)
            .map((layer) => (
              <Layer key={layer.id} {...(layer as LayerProps)} beforeId={layerAbove(layer, layers)} />
            ))}
        </GeoJSONSource>
      ))}
      {views.map(({ id, at, look, view, onPress, onDrop }) => (
        <ViewAnnotation
          key={`${id} ${look}`}
          lngLat={toLngLat(at)}
          draggable={onDrop !== undefined}
          onPress={(event) => {
            event.stopPropagation();
            onPress?.();
          }}
          onDragEnd={({ nativeEvent }) => onDrop?.(fromLngLat(nativeEvent.lngLat))}
        >
          {view}
        </ViewAnnotation>
      ))}
    </NativeMap>
  );
}
