import { Refusal } from '@scenic/core/api/errors';
import { readRouteFile } from '@scenic/core/gpx/read';
import type { RouteFile } from '@scenic/core/gpx/routeFile';
import { badFile, MAX_ROUTE_FILE_BYTES } from '@scenic/core/gpx/schema';
import { decodeBuffer } from 'encoding-sniffer';
import { unzipSync } from 'fflate';

const isZip = (bytes: Uint8Array): boolean => bytes[0] === 0x50 && bytes[1] === 0x4b;

/** A KMZ is a zip whose first KML file is the document. No more is unpacked than the size it declares. */
function unzipDocument(zip: Uint8Array): Uint8Array {
  let declaredBytes: number | undefined;
  let unpacked: Uint8Array | undefined;
  try {
    const files = unzipSync(zip, {
      filter({ name, originalSize }) {
        if (declaredBytes !== undefined || !/\.(kml|gpx)$/i.test(name)) return false;
        declaredBytes = originalSize;
        return originalSize <= MAX_ROUTE_FILE_BYTES;
      },
    });
    unpacked = Object.values(files).at(0);
  } catch {
    throw badFile('damaged', 'The file is a damaged zip archive');
  }
  if (declaredBytes === undefined) throw badFile('notGpx', 'The file is a zip archive with no KML or GPX file in it');
  if (!unpacked) throw new Refusal('PAYLOAD_TOO_LARGE', 'The file unpacks to more than 25 MB');
  return unpacked;
}

/** Reads a GPX, KML or KMZ file, in the encoding that its byte-order mark or XML declaration names. */
export function openRouteFile(bytes: Uint8Array): RouteFile {
  const document = isZip(bytes) ? unzipDocument(bytes) : bytes;
  return readRouteFile(decodeBuffer(Buffer.from(document), { defaultEncoding: 'utf-8' }));
}
