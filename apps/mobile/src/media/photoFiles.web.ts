import { PHOTO_SIDE_PX } from '@scenic/core/media/contract';
import * as v from 'valibot';
import { defineTable } from '../storage/table';
import { JPEG_QUALITY, type PhotoFiles } from './photoFileTypes';

const dataUrls = defineTable({ name: 'unsentPhotos', version: 1, schema: v.string() });

const uriOf = async (id: string) => v.parse(v.string(), await dataUrls.get(id));

export const photoFiles: PhotoFiles = {
  async shrink(uri) {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode().finally(() => URL.revokeObjectURL(uri));
    const scale = Math.min(1, PHOTO_SIDE_PX.full / Math.max(image.width, image.height));
    const [width, height] = [image.width, image.height].map((side) => Math.ceil(side * scale));
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const pen = Object.assign(canvas.getContext('2d')!, { fillStyle: 'white', imageSmoothingQuality: 'high' });
    pen.fillRect(0, 0, width, height);
    pen.drawImage(image, 0, 0, width, height);
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  },
  keep: ({ id, uri }) => dataUrls.put(id, uri),
  uriOf,
  read: async (id) => Uint8Array.from(atob((await uriOf(id)).split(',')[1]), (byte) => byte.charCodeAt(0)).buffer,
  forget: dataUrls.remove,
};
