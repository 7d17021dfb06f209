// Builds all that the package ships. npm runs it before packing, and when installing from a git URL.
import { ensureBuilt } from './build.js';
import { ensureInstalled } from './install.js';

await ensureInstalled();
await ensureBuilt('server');
await ensureBuilt('web');
