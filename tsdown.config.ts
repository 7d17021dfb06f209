import { readdirSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from 'tsdown';

const workers = ['apps/server', ...readdirSync('packages').map((name) => `packages/${name}`)].flatMap((workspace) =>
  readdirSync(`${workspace}/src`, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.worker.ts'))
    .map((file) => [path.basename(file, '.ts'), path.join(workspace, 'src', file)]),
);

/** The workspaces are bundled in; the root's dependencies stay outside and are installed with the package. */
export default defineConfig({
  entry: { scenic: 'apps/server/src/cli/main.ts', ...Object.fromEntries(workers) },
  platform: 'node',
  target: 'node20',
  fixedExtension: false,
  dts: false,
  clean: ['dist/*.js'],
  deps: { onlyBundle: [] },
});
