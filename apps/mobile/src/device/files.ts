import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import type { PickedFile, RemoteFile, TextFile } from './fileTypes';

function fileAt(uri: string): PickedFile {
  const file = new File(uri);
  // Android's names are often a path within the sending app, such as `primary:Download/Furka.gpx`.
  return { name: file.name.replace(/^.*[/:]/, ''), size: file.size, read: () => file.arrayBuffer() };
}

/** A file that another app opens with this one arrives as a link: to a copy on iOS, and to its provider on Android. */
export function onFileOpened(listener: (file: PickedFile) => void): void {
  function receive(url: string | null) {
    if (url && /^(file|content):/.test(url)) listener(fileAt(url));
  }
  void Linking.getInitialURL().then(receive);
  Linking.addEventListener('url', ({ url }) => receive(url));
}

/** Any file can be picked, because phones know GPX under many types or none. Null if the driver cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  return asset ? { ...fileAt(asset.uri), name: asset.name } : null;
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
