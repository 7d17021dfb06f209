import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, RemoteFile, TextFile } from './fileTypes';

/** Long enough for any browser to have started the download. */
const DOWNLOAD_START_MS = 60_000;

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  return file ? { name: file.name, size: file.size, read: () => file.arrayBuffer() } : null;
}

/** No other app can hand a file to a web page. */
export function onFileOpened(_listener: (file: PickedFile) => void): void {}

function save(name: string, content: Blob): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export async function handOverFile({ name, mimeType, text }: TextFile): Promise<void> {
  save(name, new Blob([text], { type: mimeType }));
}

export async function handOverDownload({ name, url, headers }: RemoteFile): Promise<void> {
  const reply = await fetch(url, { headers });
  if (!reply.ok) throw new Error(`The download ended with status ${reply.status}`);
  save(name, await reply.blob());
}
