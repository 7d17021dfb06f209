import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile, RemoteFile, TextFile } from './fileTypes';

/** Any file can be picked, because phones know GPX under many types or none. Null if the driver cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, read: () => file.arrayBuffer() };
}

/** Offers a file to other apps, and to the phone's own storage. */
export async function handOverFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function handOverDownload({ name, mimeType, url, headers }: RemoteFile): Promise<void> {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, name), { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
