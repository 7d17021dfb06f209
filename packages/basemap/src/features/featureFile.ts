import { Refusal } from '@scenic/core/api/errors';

export const BASEMAP_FORMAT_VERSION = 1;

/** Stored points are Mercator times this: 4 cm at the equator. */
export const STORED_SCALE = 2 ** 30;

/** For each band: the index of its features' boxes, where each one's record starts, and the records. */
export const SECTIONS_PER_BAND = 3;

const padding = (bytes: number): number => (8 - (bytes % 8)) % 8;

/** The version, the count and the lengths as doubles, then the sections, aligned so that they can be viewed in place. */
export function fileChunks(sections: Uint8Array[]): Uint8Array[] {
  const header = Float64Array.of(BASEMAP_FORMAT_VERSION, sections.length, ...sections.map(({ length }) => length));
  return [
    new Uint8Array(header.buffer),
    ...sections.flatMap((bytes) => [bytes, new Uint8Array(padding(bytes.length))]),
  ];
}

export function readSections(buffer: ArrayBufferLike): Uint8Array[] {
  const [version, count] = new Float64Array(buffer, 0, 2);
  if (version !== BASEMAP_FORMAT_VERSION) {
    throw new Refusal(
      'BAD_FILE',
      `The basemap has format ${version}, and this release reads ${BASEMAP_FORMAT_VERSION}`,
    );
  }
  let at = 8 * (2 + count);
  return [...new Float64Array(buffer, 16, count)].map((length) => {
    const section = new Uint8Array(buffer, at, length);
    at += length + padding(length);
    return section;
  });
}
