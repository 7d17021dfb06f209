import { lazy, type ReactNode, Suspense } from 'react';
import { untilLoaded } from '../api/reconnection';
import type { CanvasProps } from './canvasProps';

// MapLibre is as large as the rest of the app, so the list and the sheet do not wait for it.
const WebCanvas = lazy(async () => ({ default: (await untilLoaded(() => import('./web/WebCanvas'))).WebCanvas }));

export function MapCanvas(props: CanvasProps): ReactNode {
  return (
    <Suspense>
      <WebCanvas {...props} />
    </Suspense>
  );
}
