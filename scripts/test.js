import { ensureInstalled } from './install.js';
import { fromRoot, runNode } from './steps.js';

const vitestArgs = process.argv.slice(2);

await ensureInstalled();
await runNode([fromRoot('node_modules/vitest/vitest.mjs'), 'run', ...vitestArgs], { isResult: true });
if (vitestArgs.length === 0) {
  await runNode([fromRoot('node_modules/jest/bin/jest.js')], { cwd: fromRoot('apps/mobile'), isResult: true });
}
