import { Parser } from 'htmlparser2';
import { createGpxReader } from './gpxReader';
import { createKmlReader } from './kmlReader';
import type { FormatReader, RouteFile } from './routeFile';
import { badFile } from './schema';

const MAX_DEPTH = 64;
const MAX_NAME_LENGTH = 80;

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

function readerFor(root: string): FormatReader {
  if (root === 'gpx') return createGpxReader();
  if (root === 'kml') return createKmlReader();
  throw badFile('notGpx', `The file is neither GPX nor KML: it starts with <${root.slice(0, 40)}>`);
}

const tidyName = (text: string): string =>
  [
    ...text
      .slice(0, 1000)
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .normalize('NFC'),
  ]
    .slice(0, MAX_NAME_LENGTH)
    .join('');

/** Builds no document tree, and knows only XML's five entities and character numbers. */
function parse(xml: string): RouteFile {
  const open: string[] = [];
  let reader: FormatReader | undefined;
  let text = '';
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        const name = localName(tag);
        reader ??= readerFor(name);
        reader.open(name, open.at(-1) ?? '', attributes);
        if (open.push(name) > MAX_DEPTH)
          throw badFile('damaged', `The file nests more than ${MAX_DEPTH} elements deep`);
        text = '';
      },
      ontext: (part) => (text += part),
      onclosetag() {
        const name = open.pop() ?? '';
        reader?.close(name, open.at(-1) ?? '', name === 'name' ? tidyName(text) : text.trim());
        text = '';
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  parser.write(xml);
  if (!reader) throw badFile('notGpx', 'The file is neither GPX nor KML');
  if (open.length > 0) throw badFile('damaged', `The file is cut short: it ends inside <${open.at(-1)?.slice(0, 40)}>`);
  return reader.finish();
}

/** Reads the text of a GPX or KML file. One that holds no line is refused. */
export function readRouteFile(xml: string): RouteFile {
  if (!xml.trim()) throw badFile('empty', 'The file is empty');
  const file = parse(xml);
  if (file.segments.length > 0) return file;
  if (file.waypoints.length > 0)
    throw badFile('onlyWaypoints', 'The file holds no line: it has waypoints, but no track or route');
  throw badFile('noLine', 'The file holds no line: it has no track or route with two or more points');
}
