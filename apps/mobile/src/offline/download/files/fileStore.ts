export class DiskFull extends Error {
  constructor() {
    super('There is no room left on the device');
    this.name = 'DiskFull';
  }
}

/** Where a platform keeps downloaded bytes. */
export interface FileStore {
  names(): Promise<string[]>;
  read(name: string): Promise<ArrayBuffer | undefined>;
  /** Whole or not at all. Throws `DiskFull`. */
  write(name: string, bytes: ArrayBuffer): Promise<void>;
  remove(name: string): Promise<void>;
  /** Where MapLibre finds the kept copy of a map path, which may be a template. */
  urlOf(mapPath: string): string;
}

export const KEPT_PROTOCOL = 'kept';

/** Without the build, so that all downloads share one set of tiles and a newer tile takes an older one's place. */
export const fileNameOf = (mapPath: string): string => mapPath.replace(/^\/map\/[^/]+\//, '').replace(/[/?=]/g, '-');
