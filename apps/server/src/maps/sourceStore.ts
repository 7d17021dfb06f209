import { constants, existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@scenic/core/api/errors';
import { hashFile, syncTree } from '../files';
import { mapsFolder } from './builds';
import { hasRoads, isFromStarter, type MapSource, type NewSource } from './mapSource';

export const keptFile = (dataDir: string, { hash, fileName }: MapSource): string =>
  mapsFolder(dataDir, 'sources', hash, fileName);

/** Copies a file into the data folder, so that the map can be built again when the original has gone. */
async function keep(dataDir: string, { file, ...source }: NewSource, installed: MapSource[]): Promise<MapSource> {
  const { size: bytes } = await stat(file);
  const isKept = (other: MapSource) => existsSync(keptFile(dataDir, other));
  const isUntouched = (other: MapSource) =>
    source.origin.type === 'file' && other.bytes === bytes && isDeepStrictEqual(other.origin, source.origin);
  const untouched = installed.find(isUntouched);
  if (untouched && isKept(untouched)) return untouched;

  const hash = (await hashFile(file, 'sha1')).slice(0, 20);
  const twin = installed.find((other) => other.hash === hash && (other.kind === 'roads' || other.name === source.name));
  if (twin && isKept(twin)) return { ...twin, origin: source.origin };

  const kept = { ...source, hash, bytes, fileName: path.basename(file) };
  const target = keptFile(dataDir, kept);
  await mkdir(path.dirname(target), { recursive: true });
  await rm(`${target}.new`, { force: true });
  await copyFile(file, `${target}.new`, constants.COPYFILE_FICLONE);
  await chmod(`${target}.new`, 0o644);
  await rename(`${target}.new`, target);
  await syncTree(path.dirname(target));
  return kept;
}

/** Imports add up. A source replaces the one of its name, and the starter gives way to any other roads. */
export async function addSources(
  dataDir: string,
  installed: MapSource[],
  additions: NewSource[],
): Promise<MapSource[]> {
  let sources = installed;
  for (const addition of additions) {
    const kept = await keep(dataDir, addition, sources);
    sources = [...sources.filter(({ name }) => name !== kept.name), kept];
  }
  const own = sources.filter((source) => !isFromStarter(source));
  return (hasRoads(own) ? own : sources).toSorted((a, b) => a.name.localeCompare(b.name, 'en'));
}

/** The importer reads our copies, but its complaint must name the file that the user gave. */
export function inTermsOfOriginals(error: unknown, dataDir: string, sources: MapSource[]): unknown {
  if (!(error instanceof Refusal)) return error;
  const culprit = sources.find((source) => error.data?.file === keptFile(dataDir, source));
  if (culprit?.origin.type !== 'file') return error;
  const original = culprit.origin.path;
  return new Refusal(
    error.code,
    error.message.replace(culprit.fileName, () => original),
  );
}
