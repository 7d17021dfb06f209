import type { LatLng } from '@scenic/core/geo/latLng';
import type { Map as WebMap } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { fromLngLat, lineAt } from '../geometry';
import type { MapLine } from '../mapProps';
import { MarkerFace } from '../MarkerFace';
import { WebMarker } from './WebMarker';

/** A finger must rest on the line first, since one that moves at once means to pan the map. */
const HOLD_MS = 280;
const SLOP_PX = 8;

interface LineDragHandleProps {
  map: WebMap;
  lines: readonly MapLine[];
  onDragLine: (from: LatLng, to: LatLng) => void;
}

/** Lets the route be pulled elsewhere, and shows a dot where it is held. */
export function LineDragHandle({ map, lines, onDragLine }: LineDragHandleProps): ReactNode {
  const [heldAt, setHeldAt] = useState<LatLng>();
  const isOnRoute = useEffectEvent((at: LatLng) => lineAt(lines, at, map.getZoom())?.kind === 'route');
  const drop = useEffectEvent(onDragLine);

  useEffect(() => {
    const canvas = map.getCanvas();
    const placeOf = ({ offsetX, offsetY }: PointerEvent) => fromLngLat(map.unproject([offsetX, offsetY]).toArray());
    let grab: { event: PointerEvent; from: LatLng; isHeld: boolean; timer?: ReturnType<typeof setTimeout> } | undefined;
    const hasMoved = (event: PointerEvent) =>
      grab && Math.hypot(event.x - grab.event.x, event.y - grab.event.y) > SLOP_PX;

    function hold() {
      if (!grab) return;
      grab.isHeld = true;
      map.dragPan.disable();
      canvas.setPointerCapture(grab.event.pointerId);
      setHeldAt(grab.from);
    }
    function letGo() {
      clearTimeout(grab?.timer);
      if (grab?.isHeld) map.dragPan.enable();
      grab = undefined;
      setHeldAt(undefined);
    }
    function down(event: PointerEvent) {
      letGo();
      if (!event.isPrimary || event.button !== 0 || !isOnRoute(placeOf(event))) return;
      grab = { event, from: placeOf(event), isHeld: false };
      if (event.pointerType === 'mouse') hold();
      else grab.timer = setTimeout(hold, HOLD_MS);
    }
    function move(event: PointerEvent) {
      if (grab?.isHeld) setHeldAt(placeOf(event));
      else if (hasMoved(event)) letGo();
      else if (event.buttons === 0) canvas.style.setProperty('cursor', isOnRoute(placeOf(event)) ? 'pointer' : '');
    }
    function up(event: PointerEvent) {
      if (grab?.isHeld && hasMoved(event)) drop(grab.from, placeOf(event));
      letGo();
    }

    const listening = new AbortController();
    canvas.addEventListener('pointerdown', down, listening);
    canvas.addEventListener('pointermove', move, listening);
    canvas.addEventListener('pointerup', up, listening);
    canvas.addEventListener('pointercancel', letGo, listening);
    return () => {
      listening.abort();
      letGo();
    };
  }, [map]);

  return (
    heldAt && (
      <WebMarker
        map={map}
        at={heldAt}
        view={<MarkerFace marker={{ id: 'held', at: heldAt, kind: 'dot', label: '' }} />}
      />
    )
  );
}
