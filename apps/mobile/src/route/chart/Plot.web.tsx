import { lazy, type ReactNode, Suspense } from 'react';
import { untilLoaded } from '../../api/reconnection';
import { webAppUrl } from '../../api/serverUrl';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { Skeleton } from '../../ui/Skeleton';
import type { PlotProps } from './ProfilePlot';

// Skia is 8 MB of WebAssembly, so it loads with the first chart. It must be running before the chart's code is.
const LazyPlot = lazy(async () => {
  const { LoadSkiaWeb } = await untilLoaded(() => import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb'));
  await LoadSkiaWeb({ locateFile: (file: string) => `${webAppUrl}/${file}` });
  return { default: (await untilLoaded(() => import('./ProfilePlot'))).ProfilePlot };
});

/** Without the curve, the chart's labels and cursor still work. */
export function Plot(props: PlotProps): ReactNode {
  return (
    <ErrorBoundary fallback={<></>}>
      <Suspense fallback={<Skeleton height="100%" />}>
        <LazyPlot {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}
