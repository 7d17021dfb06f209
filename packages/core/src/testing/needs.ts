import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** Whether a suite can run here. A skip is announced, and is a failure under `SCENIC_NO_SKIPS`. */
function available(what: string, found: unknown): boolean {
  if (found) return true;
  if (process.env.SCENIC_NO_SKIPS) throw new Error(`This suite needs ${what}, and may not be skipped.`);
  console.warn(`Skipped: this suite needs ${what}.`);
  return false;
}

const onPath = (...names: string[]) =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => names.map((name) => path.join(folder, name)))
    .find(existsSync);

export const sharedPath = (...parts: string[]) =>
  path.join(fileURLToPath(new URL('../../../../../shared', import.meta.url)), ...parts);
export const hasShared = () => available('real data in ../shared', existsSync(sharedPath('maps')));

export const chromiumPath = process.env.CHROMIUM_PATH ?? onPath('chromium', 'chromium-browser', 'google-chrome');
export const hasChromium = () => available('Chromium, on PATH or in CHROMIUM_PATH', chromiumPath);

export const hasOsmium = () => available('osmium-tool', onPath('osmium'));

/** The folder of a Debian-style PostgreSQL's programs, if it has PostGIS. */
export const postgresBinPath = (existsSync('/usr/lib/postgresql') ? readdirSync('/usr/lib/postgresql') : [])
  .filter((version) => existsSync(`/usr/share/postgresql/${version}/extension/postgis.control`))
  .map((version) => `/usr/lib/postgresql/${version}/bin`)
  .at(-1);
export const hasPostgres = () => available('PostgreSQL with PostGIS', postgresBinPath);
