import 'maplibre-gl/dist/maplibre-gl.css';
import { boundsOf } from '@scenic/core/geo/latLng';
import {
  addProtocol,
  type GeoJSONSource,
  getGlobalDispatcher,
  Map as WebMap,
  type MapMouseEvent,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reconnected } from '../../api/reconnection';
import { webAppUrl } from '../../api/serverUrl';
import { KEPT_PROTOCOL } from '../../offline/download/files/fileStore';
import { loadKeptFile } from '../../offline/download/files/keptProtocol';
import { type CameraTarget, type CanvasProps, FIT_DURATION_MS, MAX_ZOOM } from '../canvasProps';
import { fromLngLat, lineAt, toLngLat } from '../geometry';
import { LABELS_START, OVERLAY_SOURCES, type OverlayLayer } from '../overlays';
import { LineDragHandle } from './LineDragHandle';
import { WebMarker } from './WebMarker';

setWorkerUrl(`${webAppUrl}/maplibre-gl-worker.mjs`);
addProtocol(KEPT_PROTOCOL, loadKeptFile);

// The worker's script fails to load without a connection, and the map would stay blank once that is back.
getGlobalDispatcher().on('error', () => void reconnected().then(() => getGlobalDispatcher().ensureWorkers()));

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function withOverlays(style: StyleSpecification, overlays: OverlayLayer[]): StyleSpecification {
  const empty = {
    type: 'geojson',
    data: { type: 'FeatureCollection', features: [] },
  } satisfies StyleSpecification['sources'][string];
  const labelsAt = style.layers.findIndex(({ id }) => id === LABELS_START);
  return {
    ...style,
    sources: { ...style.sources, ...Object.fromEntries(OVERLAY_SOURCES.map((source) => [source, empty])) },
    layers: [
      ...style.layers.slice(0, labelsAt),
      ...overlays.filter(({ type }) => type === 'line'),
      ...style.layers.slice(labelsAt),
      ...overlays.filter(({ type }) => type !== 'line'),
    ],
  };
}

function moveCamera(map: WebMap, target: CameraTarget, animate: boolean) {
  const { follow, padding } = target;
  if (follow) {
    const { headingDeg: bearing, pitch, zoom, durationMs: duration } = follow;
    map.easeTo({
      center: toLngLat(follow),
      bearing,
      pitch,
      zoom,
      padding,
      duration,
      animate,
      easing: (share) => share,
    });
  } else {
    // MapLibre learns of a new size a moment after React does.
    map.resize();
    // A fit adds its padding to the one that following has left behind.
    map.setPadding(NO_PADDING);
    map.fitBounds(target.bounds, { padding, bearing: 0, pitch: 0, duration: FIT_DURATION_MS, animate, linear: true });
  }
}

export function WebCanvas({ baseStyle, layers, data, lines, views, camera, insets, ...props }: CanvasProps): ReactNode {
  const { t } = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const isUserMove = useRef(false);
  const [map, setMap] = useState<WebMap>();
  const [stylesLoaded, setStylesLoaded] = useState(0);

  const setUp = useEffectEvent((created: WebMap) => {
    created.getCanvas().setAttribute('aria-label', t('map.label'));
    moveCamera(created, props.firstCamera, false);
  });
  const onClick = useEffectEvent(({ target, lngLat, originalEvent }: MapMouseEvent) => {
    const at = fromLngLat(lngLat.toArray());
    if (originalEvent.target === target.getCanvas()) props.onPress?.(at, lineAt(lines, at, target.getZoom()));
  });
  const onMoveStart = useEffectEvent(({ originalEvent }: { originalEvent?: unknown }) => {
    isUserMove.current = originalEvent !== undefined;
    if (isUserMove.current) props.onUserPan?.();
  });
  const onMoveEnd = useEffectEvent(({ target }: { target: WebMap }) => {
    props.onBearing(target.getBearing());
    if (!isUserMove.current) return;
    const { clientWidth, clientHeight } = target.getContainer();
    const corners = [
      target.unproject([insets.left, insets.top]),
      target.unproject([clientWidth - insets.right, clientHeight - insets.bottom]),
    ];
    props.onUserView?.(boundsOf(corners));
  });

  useEffect(() => {
    const created = new WebMap({
      container: container.current!,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      renderWorldCopies: false,
      validateStyle: __DEV__,
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    // A tile that fails to load leaves a gap, and is asked for again. Without a listener each one would be logged.
    created.on('error', () => undefined);
    created.on('style.load', () => setStylesLoaded((count) => count + 1));
    created.on('click', (event) => onClick(event));
    created.on('movestart', (event) => onMoveStart(event));
    created.on('moveend', (event) => onMoveEnd(event));
    setUp(created);
    setMap(created);
    return () => created.remove();
  }, []);

  useEffect(() => void map?.setStyle(withOverlays(baseStyle, layers), { diff: false }), [map, baseStyle, layers]);
  useEffect(() => void map?.getSource<GeoJSONSource>('still')?.setData(data.still), [map, stylesLoaded, data.still]);
  useEffect(() => void map?.getSource<GeoJSONSource>('live')?.setData(data.live), [map, stylesLoaded, data.live]);
  useEffect(() => map && camera && moveCamera(map, camera, true), [map, camera]);

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0 }}>
      {map && views.map((view) => <WebMarker key={view.id} map={map} {...view} />)}
      {map && props.onDragLine && <LineDragHandle map={map} lines={lines} onDragLine={props.onDragLine} />}
    </div>
  );
}
