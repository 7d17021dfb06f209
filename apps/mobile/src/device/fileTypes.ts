export interface PickedFile {
  name: string;
  size: number;
  read: () => Promise<ArrayBuffer>;
}

/** A file on the server. */
export interface RemoteFile {
  name: string;
  mimeType: string;
  url: string;
  headers: Record<string, string>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Letters and digits only, so that no name can leave its folder or upset a satnav. */
export function fileNameOf(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{N}]+/gu) ?? ['route'];
  return `${words.join('-').slice(0, 80)}.${extension}`;
}
