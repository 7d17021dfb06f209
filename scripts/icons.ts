// Draws the phone's launcher, notification and splash images from the shapes of assets/icon.svg.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { fromRoot } from './steps.js';

const asset = (name: string) => fromRoot('apps/mobile/assets', name);
const icon = await readFile(asset('icon.svg'), 'utf8');
const [mountain, road] = Array.from(icon.matchAll(/ d="([^"]+)"/g), ([, path]) => path);

const LIGHT = { land: '#2F6B45', sun: '#B8232F' };
const DARK = { land: '#8CC79C', sun: '#FF7A70' };
const STENCIL = { land: '#FFFFFF', sun: '#FFFFFF' };

/** Android shows the middle 72 of a launcher icon's 108 units. */
const LAUNCHER_SHARE = 72 / 108;

/** The icon as a round badge with the road cut out, filling `share` of a clear square. */
async function draw(name: string, sidePx: number, { land, sun }: typeof LIGHT, share = 1) {
  const side = 1024 / share;
  const corner = (1024 - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePx}" height="${sidePx}" viewBox="${corner} ${corner} ${side} ${side}">
    <mask id="badge">
      <circle cx="512" cy="512" r="512" fill="#FFF"/>
      <path d="${road}" fill="none" stroke="#000" stroke-width="44" stroke-linejoin="round"/>
    </mask>
    <path d="${mountain}" fill="${land}" mask="url(#badge)"/>
    <circle cx="790" cy="270" r="70" fill="${sun}"/>
  </svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(asset(`${name}.png`));
}

await draw('adaptive-icon', 1024, LIGHT, LAUNCHER_SHARE);
await draw('monochrome-icon', 1024, STENCIL, LAUNCHER_SHARE);
await draw('notification-icon', 96, STENCIL);
await draw('splash', 1024, LIGHT, 0.8);
await draw('splash-dark', 1024, DARK, 0.8);
