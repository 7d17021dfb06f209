import { Marker, type Map as WebMap } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { PlacedView } from '../canvasProps';
import { fromLngLat } from '../geometry';

export function WebMarker({
  map,
  at: { lat, lng },
  view,
  onPress,
  onDrop,
}: Omit<PlacedView, 'id' | 'look'> & { map: WebMap }): ReactNode {
  const [marker] = useState(() => new Marker({ element: document.createElement('div'), subpixelPositioning: true }));
  const wasDragged = useRef(false);
  const isDraggable = onDrop !== undefined;
  const isInteractive = isDraggable || onPress !== undefined;

  const drop = useEffectEvent(() => onDrop?.(fromLngLat(marker.getLngLat().toArray())));

  useEffect(() => void marker.setLngLat([lng, lat]), [marker, lat, lng]);
  useEffect(() => {
    marker.setDraggable(isDraggable).addTo(map);
    const element = marker.getElement();
    // MapLibre makes each marker a button called "Map marker". The view inside has the true role and name.
    for (const name of ['role', 'aria-label', 'tabindex']) element.removeAttribute(name);
    element.style.setProperty('pointer-events', isInteractive ? 'auto' : 'none');
    const subscriptions = [
      marker.on('dragstart', () => (wasDragged.current = true)),
      marker.on('dragend', () => drop()),
    ];
    return () => {
      subscriptions.forEach((subscription) => subscription.unsubscribe());
      marker.remove();
    };
  }, [marker, map, isDraggable, isInteractive]);

  return createPortal(
    <div
      onPointerDown={() => (wasDragged.current = false)}
      onClick={() => !wasDragged.current && onPress?.()}
      style={{ cursor: 'pointer' }}
    >
      {view}
    </div>,
    marker.getElement(),
  );
}
