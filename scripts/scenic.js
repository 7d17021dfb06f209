// `scenic` in a checkout: installs and builds what is missing, then runs the same bundle that the package ships.
import { pathToFileURL } from 'node:url';
import { ensureBuilt } from './build.js';
import { ensureInstalled } from './install.js';
import { fromRoot } from './steps.js';

const args = process.argv.slice(2);
const servesPages = args[0] === 'serve' && !args.some((arg) => ['--no-web', '--help', '-h'].includes(arg));

await ensureInstalled();
await ensureBuilt('server');
if (servesPages) await ensureBuilt('web');
await import(pathToFileURL(fromRoot('dist/scenic.js')).href);
