import { createElement, type Ref, useImperativeHandle } from 'react';

export function Map({ ref, ...props }: { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ getZoom: async () => 12 }));
  return createElement('View', { ...props, testID: 'map' });
}

export const Camera = 'Camera';
export const GeoJSONSource = 'GeoJSONSource';
export const Layer = 'Layer';
export const ViewAnnotation = 'ViewAnnotation';
