export interface PickedFile {
  name: string;
  size: number;
  read: () => Promise<ArrayBuffer>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}
