import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { generateSW } from 'workbox-build';
import { fromRoot } from './steps.js';

const BASE = '/app';
const PAPER = '#F7F3EA';
const ICON_SIZES_PX = [192, 512];

/** @param {string} folder */
async function addManifest(folder) {
  const icons = [];
  for (const px of ICON_SIZES_PX) {
    await sharp(fromRoot('apps/mobile/assets/icon.png'))
      .resize(px)
      .toFile(path.join(folder, `icon-${px}.png`));
    icons.push({ src: `icon-${px}.png`, sizes: `${px}x${px}`, type: 'image/png' });
  }
  const manifest = {
    name: 'Scenic Driving Route',
    short_name: 'Scenic',
    start_url: BASE,
    scope: BASE,
    display: 'standalone',
    background_color: PAPER,
    theme_color: PAPER,
    icons,
  };
  await writeFile(path.join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));

  const page = path.join(folder, 'index.html');
  const links = `<link rel="manifest" href="${BASE}/manifest.webmanifest"><link rel="apple-touch-icon" href="${BASE}/${icons[0].src}">`;
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${links}</head>`));
}

/**
 * Makes an exported web app installable, and able to start with no server. The worker holds this build's files and
 * nothing else, so no API reply or private picture passes through a cache that outlasts an account.
 * @param {string} folder
 */
export async function makeInstallable(folder) {
  await addManifest(folder);
  await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Workbox leaves out node_modules by default, and Expo files fonts under that name.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: [new RegExp(`^${BASE}([/?]|$)`)],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
}
