import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const thisFile = fileURLToPath(import.meta.url);
const runsFromSource = thisFile.endsWith('.ts');
const here = path.dirname(thisFile);

/** A path inside the installed package or the checkout, such as `content/routes` or `dist/web`. */
export const packagePath = (...parts: string[]): string =>
  path.join(here, runsFromSource ? '../../..' : '..', ...parts);

export interface WorkerEntry {
  filename: string;
  execArgv: string[];
}

/** Where `src/NAME.worker.ts` runs from, given its path from `src` without the ending: `routing/routing`. */
export function workerEntry(name: string): WorkerEntry {
  if (!runsFromSource) return { filename: path.join(here, `${path.basename(name)}.worker.js`), execArgv: [] };
  const loader = pathToFileURL(path.join(here, '../loadTypeScript.js'));
  return { filename: path.join(here, `${name}.worker.ts`), execArgv: ['--import', loader.href] };
}
