import { cp, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { makeInstallable } from './serviceWorker.js';
import { EXPO, EXPO_ENV, fromRoot, runNode } from './steps.js';

/** Files that libraries fetch at run time, which Metro therefore does not bundle. */
const RUNTIME_FILES = ['maplibre-gl/dist/maplibre-gl-worker.mjs', 'canvaskit-wasm/bin/full/canvaskit.wasm'];

export async function copyRuntimeFiles() {
  for (const file of RUNTIME_FILES) {
    await cp(fromRoot('node_modules', file), fromRoot('apps/mobile/public', path.basename(file)));
  }
}

/** @param {string} file */
async function precompress(file) {
  const bytes = await readFile(file);
  // Brotli's top levels take half a minute on the chart's WebAssembly for a few percent.
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 6 };
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes));
}

export async function exportWeb() {
  const staging = fromRoot('apps/mobile/dist/web');
  await copyRuntimeFiles();
  await runNode([EXPO, 'export', '--platform', 'web', '--output-dir', staging], {
    cwd: fromRoot('apps/mobile'),
    env: { ...EXPO_ENV, NODE_ENV: 'production' },
  });
  await makeInstallable(staging);
  const files = await readdir(staging, { recursive: true });
  await Promise.all(
    files.filter((file) => /\.(m?js|css|wasm|ttf)$/.test(file)).map((file) => precompress(path.join(staging, file))),
  );
  await rm(fromRoot('dist/web'), { recursive: true, force: true });
  await mkdir(fromRoot('dist'), { recursive: true });
  await rename(staging, fromRoot('dist/web'));
}
