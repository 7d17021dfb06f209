import { create, type Font, type Glyph } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PbfWriter } from 'pbf';
import { Grid } from '../grid';
import type { Point } from '../view';

const FONT_STYLES = { 'serif-regular': '400Regular', 'serif-italic': '400Regular_Italic', 'serif-bold': '600SemiBold' };

export type FontName = keyof typeof FONT_STYLES;
export const FONT_NAMES = Object.keys(FONT_STYLES) as FontName[];

/** What MapLibre expects of a signed distance field. */
const SDF = { emPx: 24, borderPx: 3, radiusPx: 8, edge: 192, ascentPx: 25 };
const CURVE_PIECES = 5;

const fonts = new Map<FontName, Font>();

function fontOf(name: FontName): Font {
  const file = `@expo-google-fonts/source-serif-4/${FONT_STYLES[name]}/SourceSerif4_${FONT_STYLES[name]}.ttf`;
  if (!fonts.has(name)) fonts.set(name, create(readFileSync(createRequire(import.meta.url).resolve(file))) as Font);
  return fonts.get(name)!;
}

/** Closed rings in pixels, with y growing downward. TrueType has only lines and quadratic curves. */
function ringsOf({ path }: Glyph, scale: number): Point[][] {
  const rings: Point[][] = [];
  for (const { command, args } of path.commands) {
    const [x, y, toX, toY] = args.map((value, i) => value * (i % 2 ? -scale : scale));
    if (command === 'moveTo') rings.push([]);
    const ring = rings.at(-1)!;
    if (command === 'closePath') ring.push(ring[0]);
    else if (command !== 'quadraticCurveTo') ring.push([x, y]);
    else {
      const [fromX, fromY] = ring.at(-1)!;
      for (let piece = 1; piece <= CURVE_PIECES; piece++) {
        const t = piece / CURVE_PIECES;
        const [a, b, c] = [(1 - t) ** 2, 2 * t * (1 - t), t ** 2];
        ring.push([a * fromX + b * x + c * toX, a * fromY + b * y + c * toY]);
      }
    }
  }
  return rings;
}

function writeGlyph({ code, font }: { code: number; font: Font }, out: PbfWriter): void {
  const glyph = font.glyphForCodePoint(code);
  const scale = SDF.emPx / font.unitsPerEm;
  const rings = ringsOf(glyph, scale);
  const { minX, minY, maxX, maxY } = rings.length > 0 ? glyph.path.bbox : { minX: 0, minY: 0, maxX: 0, maxY: 0 };
  const [left, top] = [Math.floor(minX * scale), Math.ceil(maxY * scale)];
  const [width, height] = [Math.ceil(maxX * scale) - left, top - Math.floor(minY * scale)];

  out.writeVarintField(1, code);
  if (rings.length > 0) {
    const border = SDF.borderPx;
    const grid = new Grid(
      [left - border, -top - border, left + width + border, height - top + border],
      width + 2 * border,
    );
    const inside = grid.enclosedBy(rings);
    grid.values.fill(SDF.radiusPx);
    for (const ring of rings) {
      grid.alongLine(ring, SDF.radiusPx, (at, distance) => (grid.values[at] = Math.min(grid.values[at], distance)));
    }
    const field = Uint8ClampedArray.from(
      grid.values,
      (px, at) => SDF.edge + ((inside[at] ? px : -px) * 256) / SDF.radiusPx,
    );
    out.writeBytesField(2, new Uint8Array(field.buffer));
  }
  out.writeVarintField(3, width);
  out.writeVarintField(4, height);
  out.writeSVarintField(5, left);
  out.writeSVarintField(6, top - SDF.ascentPx);
  out.writeVarintField(7, Math.round(glyph.advanceWidth * scale));
}

/** The 256 glyphs from `first` on, in the format that MapLibre loads. Made here because fontnik must be compiled. */
export function glyphRange(name: FontName, first: number): Uint8Array {
  const font = fontOf(name);
  const file = new PbfWriter();
  const writeStack = (_: undefined, stack: PbfWriter) => {
    stack.writeStringField(1, name);
    stack.writeStringField(2, `${first}-${first + 255}`);
    for (let code = first; code < first + 256; code++) {
      if (font.hasGlyphForCodePoint(code)) stack.writeMessage(3, writeGlyph, { code, font });
    }
  };
  file.writeMessage(1, writeStack, undefined);
  return file.finish();
}
