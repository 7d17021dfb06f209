import { Directory, File, Paths } from 'expo-file-system';
import { DiskFull, fileNameOf, type FileStore } from './fileStore';

/** Left free, so that a drive can still be recorded. */
const RESERVE_BYTES = 50e6;

function folder(): Directory {
  const directory = new Directory(Paths.document, 'downloads');
  directory.create({ idempotent: true });
  return directory;
}

export const files: FileStore = {
  names: async () =>
    folder()
      .list()
      .map(({ name }) => name),
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.arrayBuffer() : undefined;
  },
  async write(name, bytes) {
    if (Paths.availableDiskSpace < bytes.byteLength + RESERVE_BYTES) throw new DiskFull();
    const draft = new File(folder(), `${name}.part`);
    draft.create({ overwrite: true });
    draft.write(new Uint8Array(bytes));
    draft.moveSync(new File(folder(), name), { overwrite: true });
  },
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
  urlOf: (mapPath) => `${folder().uri.replace(/\/?$/, '/')}${fileNameOf(mapPath)}`,
};
