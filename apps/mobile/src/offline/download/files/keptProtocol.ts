import type { AddProtocolAction } from 'maplibre-gl';
import { fetchBytes } from '../fetchBytes';
import { files } from './files';
import { fileNameOf, KEPT_PROTOCOL } from './fileStore';

/** Beyond the downloads, the browser's cache may still hold what was looked at before. */
export const loadKeptFile: AddProtocolAction = async ({ url }, { signal }) => {
  const mapPath = url.slice(`${KEPT_PROTOCOL}://`.length);
  return { data: (await files.read(fileNameOf(mapPath))) ?? (await fetchBytes(mapPath, { signal })) };
};
