// The server restarts when its source changes, and Expo's dev server hot-reloads the app against it.
import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';
import { ensureInstalled } from './install.js';
import { EXPO, EXPO_ENV, fromRoot } from './steps.js';
import { copyRuntimeFiles } from './web.js';

const serveArgs = process.argv.slice(2);
const { port } = parseArgs({ options: { port: { type: 'string', default: '8080' } }, strict: false }).values;

await ensureInstalled();
await copyRuntimeFiles();

const tsx = fromRoot('node_modules/tsx/dist/cli.mjs');
const serve = ['apps/server/src/cli/main.ts', 'serve', '--no-web', '--port', String(port), ...serveArgs];
const children = [
  spawn(process.execPath, [tsx, 'watch', '--clear-screen=false', ...serve], {
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [EXPO, 'start', '--web'], {
    cwd: fromRoot('apps/mobile'),
    env: { EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${port}`, BROWSER: 'none', ...process.env, ...EXPO_ENV },
    stdio: 'inherit',
  }),
];

const stopAll = () => children.forEach((child) => child.kill());
for (const child of children) child.on('exit', stopAll);
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
