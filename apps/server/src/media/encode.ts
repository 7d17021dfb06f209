import { Refusal } from '@scenic/core/api/errors';
import { PHOTO_LIMITS, PHOTO_SIDE_PX } from '@scenic/core/media/contract';
import type { Sharp } from 'sharp';

/** JPEG, PNG and WebP. Asked first, so that no other decoder, such as that of SVG, ever sees an upload. */
const KNOWN_START = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

const toJpeg = (image: Sharp, sidePx: number) =>
  image
    .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });

const damaged = (): never => {
  throw new Refusal('BAD_FILE', 'This picture is damaged or incomplete');
};

export interface EncodedPhoto {
  full: Buffer;
  feed: Buffer;
  width: number;
  height: number;
}

/** Upright and in sRGB. Only the pixels are kept: no position, date or camera. */
export async function encodePhoto(bytes: Buffer): Promise<EncodedPhoto> {
  if (!KNOWN_START.test(bytes.toString('hex', 0, 12))) {
    throw new Refusal('BAD_FILE', 'Expected the bytes of a JPEG, PNG or WebP picture');
  }
  const { default: sharp } = await import('sharp');
  // Phones write files that a decoder warns about, and that look fine.
  const image = sharp(bytes, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(damaged);
  if (width * height > PHOTO_LIMITS.pixels) {
    throw new Refusal('PAYLOAD_TOO_LARGE', `A picture may have at most ${PHOTO_LIMITS.pixels / 1e6} megapixels`);
  }
  const full = await toJpeg(image, PHOTO_SIDE_PX.full).catch(damaged);
  const feed = await toJpeg(sharp(full.data), PHOTO_SIDE_PX.feed);
  return { full: full.data, feed: feed.data, width: full.info.width, height: full.info.height };
}
