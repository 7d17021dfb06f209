import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, TextFile } from './fileTypes';

/** Long enough for any browser to have started the download. */
const DOWNLOAD_START_MS = 60_000;

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  return file ? { name: file.name, size: file.size, read: () => file.arrayBuffer() } : null;
}

export async function handOverFile({ name, mimeType, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
