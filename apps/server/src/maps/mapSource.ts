/** A file that the map is built from, kept in the data folder. */
export interface MapSource {
  /** What `maps list` shows and `maps remove` takes: `andorra`, or `N42E001` for an elevation tile. */
  name: string;
  kind: 'roads' | 'elevation';
  /** Its place under the sources folder. The folder is named after the content. */
  file: string;
  bytes: number;
  origin:
    { type: 'file'; path: string; modifiedMs: number } | { type: 'download'; region: string } | { type: 'starter' };
}
