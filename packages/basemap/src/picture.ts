import sharp from 'sharp';
import type { Feature } from './features/feature';
import type { MapColors } from './style/colors';
import type { Box } from './view';

export interface PictureSize {
  width: number;
  height: number;
}

/** A small map without labels, for a card to draw its route on. `shade` is the RGBA hillshade of the same view. */
export function drawPicture(
  features: Feature[],
  shade: Uint8Array,
  box: Box,
  { width, height }: PictureSize,
  colors: MapColors,
): Promise<Buffer> {
  const scale = width / (box[2] - box[0]);
  const pathOf = ({ parts }: Feature) =>
    parts
      .map(
        (part) =>
          `M${part.map(([x, y]) => `${((x - box[0]) * scale).toFixed(1)} ${((y - box[1]) * scale).toFixed(1)}`).join('L')}`,
      )
      .join('');
  const draw = (layer: Feature['layer'], paint: string, kinds?: string[]) => {
    const drawn = features.filter(
      (feature) => feature.layer === layer && (kinds?.includes(String(feature.properties.kind)) ?? true),
    );
    return `<path d="${drawn.map(pathOf).join('')}" ${paint}/>`;
  };
  const stroke = (color: string, px: number) =>
    `fill="none" stroke="${color}" stroke-width="${px}" stroke-linejoin="round"`;
  const svg = (...shapes: string[]) =>
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes.join('')}</svg>`);

  const below = svg(
    `<rect width="100%" height="100%" fill="${colors.water}"/>`,
    draw('land', `fill="${colors.land}"`),
    draw('cover', `fill="${colors.town}"`, ['town']),
    draw('cover', `fill="${colors.wood}"`, ['wood']),
  );
  const above = svg(
    draw('waterway', stroke(colors.river, 1.5), ['river']),
    draw('water', `fill="${colors.water}"`),
    draw('border', stroke(colors.border, 1.5), ['rough']),
    draw('road', stroke(colors.thinRoad, 1), ['lane', 'tertiary']),
    draw('road', stroke(colors.thinRoad, 2), ['secondary', 'primary', 'motorway']),
  );
  return sharp(below, { unlimited: true })
    .composite([{ input: Buffer.from(shade), raw: { width, height, channels: 4 } }, { input: above }])
    .webp({ quality: 82, effort: 2 })
    .toBuffer();
}
