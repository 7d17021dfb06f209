export const JPEG_QUALITY = 0.85;

/** A photo on this device. Its id becomes part of its key on the server. */
export interface LocalPhoto {
  id: string;
  uri: string;
}

/** The photos of posts that have not gone out yet. */
export interface PhotoFiles {
  /** Gives an upright JPEG no larger than the server keeps. It is lost with the app unless it is kept. */
  shrink(uri: string): Promise<string>;
  keep(photo: LocalPhoto): Promise<void>;
  uriOf(id: string): Promise<string>;
  read(id: string): Promise<ArrayBuffer>;
  forget(id: string): Promise<void>;
}
