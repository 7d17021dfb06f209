import { type PackedRouteFile, packRouteFile } from '@scenic/core/gpx/pack';
import { asRefused, type Outcome } from '../outcome';
import { openRouteFile } from './openRouteFile';

export default function readUpload(bytes: Uint8Array): Outcome<PackedRouteFile> {
  try {
    return { value: packRouteFile(openRouteFile(bytes)) };
  } catch (error) {
    return asRefused(error);
  }
}
