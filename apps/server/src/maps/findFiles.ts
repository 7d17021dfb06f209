import { readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from '@scenic/core/api/errors';
import { kindOfFile, nameOfFile, type NewSource, withFolderName } from './mapSource';

const EXPECTED = 'an .osm.pbf, a roads .geojson, or an elevation tile (.hgt, also in .zip or .gz)';

async function statOf(file: string) {
  return stat(file).catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new Refusal('BAD_FILE', code === 'ENOENT' ? `${file} does not exist` : `${file} cannot be read: ${message}`);
  });
}

/** Follows links, but enters no folder twice. Hidden entries, such as the `._` twins that macOS makes, are left out. */
async function mapFilesIn(folder: string, entered: Set<string>): Promise<string[]> {
  const real = await realpath(folder);
  if (entered.has(real)) return [];
  entered.add(real);
  const found: string[] = [];
  for (const name of (await readdir(folder)).filter((entry) => !entry.startsWith('.')).sort()) {
    const entry = path.join(folder, name);
    const isFolder = (await stat(entry).catch(() => undefined))?.isDirectory();
    if (isFolder) found.push(...(await mapFilesIn(entry, entered)));
    else if (kindOfFile(entry)) found.push(entry);
  }
  return found;
}

async function mapFilesAt(given: string, dataDir: string): Promise<string[]> {
  if (!(await statOf(given)).isDirectory()) {
    if (!kindOfFile(given)) throw new Refusal('BAD_FILE', `${given} is not a map file. Expected ${EXPECTED}.`);
    return [given];
  }
  // The data folder may lie inside the one given, as with `--maps .`, and holds our own copies.
  const files = await mapFilesIn(given, new Set([await realpath(dataDir)]));
  if (files.length === 0) throw new Refusal('BAD_FILE', `${given} holds no map file. Expected ${EXPECTED}.`);
  return files;
}

/** The map files that these paths are or hold. */
export async function findMapFiles(paths: string[], dataDir: string): Promise<NewSource[]> {
  const found = await Promise.all(paths.map((given) => mapFilesAt(given, dataDir)));
  const sources: NewSource[] = [];
  for (const file of new Set(found.flat().map((given) => path.resolve(given)))) {
    const kind = kindOfFile(file)!;
    let name = nameOfFile(file);
    // Two extracts given together are both wanted, whatever they are called.
    while (kind === 'roads' && sources.some((other) => other.name === name)) name = withFolderName(name, file);
    sources.push({ name, kind, file, origin: { type: 'file', path: file, modifiedMs: (await statOf(file)).mtimeMs } });
  }
  return sources;
}
