import { createElement, type Ref, useImperativeHandle } from 'react';

const standIn = (testID: string) => (props: { id?: string }) => createElement('View', { ...props, testID });

export function Map({ ref, ...props }: { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ getZoom: async () => 12 }));
  return createElement('View', { ...props, testID: 'map' });
}

export const Camera = standIn('camera');
export const GeoJSONSource = standIn('source');
export const Layer = standIn('layer');
export const ViewAnnotation = standIn('annotation');
