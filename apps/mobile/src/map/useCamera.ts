import type { Bounds } from '@scenic/core/geo/latLng';
import { useMemo, useState } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { size, space } from '../theme/tokens';
import type { CameraTarget } from './canvasProps';
import type { MapViewProps } from './mapProps';

/** Room for the markers at a line's ends, and above them for the floating controls. */
const MARGIN = { top: size.target + space.xl, right: space.xxl, bottom: space.xxl, left: space.xxl };
/** However small the window, this share of it stays for what is fitted. */
const MIN_OPEN_SHARE = 0.15;
/** How far down the open part of the map a followed driver sits, so that most of it shows the road ahead. */
const FOCUS_SHARE = 0.72;

export function fitPadding(insets: EdgeInsets, height: number): EdgeInsets {
  const [top, bottom] = [insets.top + MARGIN.top, insets.bottom + MARGIN.bottom];
  const squeeze = Math.min(1, (height * (1 - MIN_OPEN_SHARE)) / (top + bottom));
  return {
    top: top * squeeze,
    bottom: bottom * squeeze,
    left: insets.left + MARGIN.left,
    right: insets.right + MARGIN.right,
  };
}

export function followPadding(insets: EdgeInsets, height: number): EdgeInsets {
  const openHeight = Math.max(0, height - insets.top - insets.bottom);
  return { ...insets, top: insets.top + openHeight * (2 * FOCUS_SHARE - 1) };
}

export interface MapSize {
  width: number;
  height: number;
}

interface Camera {
  target: CameraTarget | undefined;
  /** Call when the user moves the map: the present fit then no longer follows the insets. */
  release: () => void;
}

/** Turns props, which are new objects at each render, into a target that is new only when the camera should move. */
export function useCamera({ insets, fit, follow }: MapViewProps, { width, height }: MapSize): Camera {
  const fitKey = follow || !fit ? null : fit.join();
  const [releasedKey, setReleasedKey] = useState<string | null>(null);
  if (releasedKey !== null && releasedKey !== fitKey) setReleasedKey(null);

  const bounds: Bounds | undefined = releasedKey === fitKey ? undefined : fit;
  const wanted = follow
    ? { follow, padding: followPadding(insets, height) }
    : bounds && { bounds, padding: fitPadding(insets, height) };
  const text = wanted && JSON.stringify({ ...wanted, width });
  const target = useMemo(() => (text === undefined ? undefined : (JSON.parse(text) as CameraTarget)), [text]);
  return { target, release: () => setReleasedKey(fitKey) };
}
