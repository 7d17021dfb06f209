import { PHOTO_SIDE_PX } from '@scenic/core/media/contract';
import { File, Paths } from 'expo-file-system';
import { Image } from 'react-native-compressor';
import { JPEG_QUALITY, type PhotoFiles } from './photoFileTypes';

/** Found anew each time, since iOS moves the app's folders at an update. */
const fileOf = (id: string) => new File(Paths.document, `unsent-${id}.jpg`);

export const photoFiles: PhotoFiles = {
  shrink: (uri) =>
    Image.compress(uri, {
      compressionMethod: 'manual',
      maxWidth: PHOTO_SIDE_PX.full,
      maxHeight: PHOTO_SIDE_PX.full,
      quality: JPEG_QUALITY,
      output: 'jpg',
    }),
  async keep({ id, uri }) {
    if (!fileOf(id).exists) await new File(uri).copy(fileOf(id));
  },
  uriOf: async (id) => fileOf(id).uri,
  read: (id) => fileOf(id).arrayBuffer(),
  async forget(id) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
};
