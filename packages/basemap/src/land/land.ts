import { fromMercator } from '@scenic/core/geo/mercator';
import { contours } from 'd3-contour';
import { clipFeatures } from '../features/clip';
import { type Feature, MAX_ZOOM } from '../features/feature';
import type { FeatureStore } from '../features/featureStore';
import type { Terrain } from '../terrain/terrain';
import { type Box, overlap, type Point, ringArea, ringAround, widened, worldWidthM, wound } from '../view';
import { Grid } from '../grid';
import { type Inland, shoreOf } from './shore';

export interface LandSources {
  features: FeatureStore;
  world: FeatureStore;
  terrain: Terrain;
  /** Around the installed roads. */
  region: Box;
}

/** Further out, the world's outlines are true to a pixel. */
const EXACT_FROM_ZOOM = 8;
const COLUMNS = 136;
const COAST_REACH_M = 15_000;
/** How far the world's outlines can be from the real shore. */
const OUTLINE_ERROR_M = 6000;
/** Land assumed beside a road, where only heights or only the outlines tell of the shore. */
const ROADSIDE_M = { byHeights: 70, byOutlines: 450 };

/** SRTM puts the open sea at 0 m, and harbours and estuaries at 1 m. */
const HIGHEST_WATER_M = 1.5;

const isOnGround = ({ properties }: Feature): boolean => !properties.level && properties.kind !== 'ferry';

/** Distance inland by the world's outlines, which is exact beside the shore, where the contour is drawn. */
function fillFromOutlines(grid: Grid, countries: Feature[]): void {
  const rings = countries.flatMap(({ parts }) => parts);
  const isLand = grid.enclosedBy(rings);
  const distances = new Float64Array(isLand.length).fill(2 * grid.cell);
  for (const ring of rings) {
    grid.alongLine(ring, 2 * grid.cell, (at, distance) => (distances[at] = Math.min(distances[at], distance)));
  }
  distances.forEach((distance, at) => (grid.values[at] = isLand[at] ? distance + Number.EPSILON : -distance));
}

function contourOf(grid: Grid): Feature[] {
  const { coordinates } = contours()
    .size([grid.columns, grid.rows])
    .contour(grid.values as unknown as number[], 0);
  const toPoint = ([column, row]: number[]): Point => [grid.xOf(column - 0.5), grid.yOf(row - 0.5)];
  return coordinates.map((rings) => ({
    layer: 'land',
    properties: {},
    parts: rings.map((ring, i) => wound(ring.map(toPoint), i > 0)),
  }));
}

/**
 * The land in a view, from the best evidence at each point: the extract's coastline; else heights above sea level; else
 * the world's outlines. Without a coastline, roads on the ground count as land.
 */
export function createLand({ features, world, terrain, region }: LandSources): (box: Box, zoom: number) => Feature[] {
  const unitsPerM = 1 / worldWidthM((region[1] + region[3]) / 2);
  const nearRegion = widened(region, COAST_REACH_M * unitsPerM);
  let shore: Inland | undefined;
  const inlandOfCoast: Inland = (x, y) => {
    shore ??= shoreOf(
      features.within(nearRegion, MAX_ZOOM, ['coast']).flatMap(({ parts }) => parts),
      COAST_REACH_M * unitsPerM,
    );
    return shore(x, y);
  };

  function isDeepInland(box: Box): boolean {
    const around = widened(box, OUTLINE_ERROR_M * unitsPerM);
    const rings = clipFeatures(world.within(around, MAX_ZOOM, ['land']), around).flatMap(({ parts }) => parts);
    const share =
      rings.reduce((sum, ring) => sum + ringArea(ring), 0) / ((around[2] - around[0]) * (around[3] - around[1]));
    return share > 0.999 && features.within(around, EXACT_FROM_ZOOM, ['coast']).length === 0;
  }

  /** Returns, for each cell, how far land reaches from a road there. */
  function refine(grid: Grid): Float64Array {
    const roadside = new Float64Array(grid.values.length);
    for (let row = 0, at = 0; row < grid.rows; row++) {
      const y = grid.yOf(row);
      const { lat } = fromMercator(0, y);
      // No shore lies within the distance last found, so the cells up to there need no search.
      let known = 0;
      for (let column = 0; column < grid.columns; column++, at++) {
        const x = grid.xOf(column);
        if (!overlap([x, y, x, y], nearRegion)) continue;
        known = Math.abs(known) > 3 * grid.cell ? known - Math.sign(known) * grid.cell : inlandOfCoast(x, y);
        if (!Number.isNaN(known)) {
          grid.values[at] = known;
          continue;
        }
        const heightM = terrain.heightAt(lat, (x - 0.5) * 360);
        if (!Number.isNaN(heightM)) grid.values[at] = Math.min(2, heightM - HIGHEST_WATER_M) * grid.cell;
        roadside[at] = (Number.isNaN(heightM) ? ROADSIDE_M.byOutlines : ROADSIDE_M.byHeights) * unitsPerM;
      }
    }
    return roadside;
  }

  return (box, zoom) => {
    const outlines = clipFeatures(world.within(box, zoom, ['land']), widened(box, (box[2] - box[0]) / 16));
    if (zoom < EXACT_FROM_ZOOM || !overlap(box, nearRegion)) return outlines;
    if (isDeepInland(box)) return [{ layer: 'land', properties: {}, parts: [ringAround(box)] }];
    const grid = new Grid(box, COLUMNS);
    fillFromOutlines(grid, outlines);
    const roadside = refine(grid);
    const reach = roadside.reduce((most, here, at) => (grid.values[at] < 0 ? Math.max(most, here) : most), 0);
    const roads = reach > 0 ? features.within(widened(box, reach), zoom, ['road']) : [];
    for (const line of roads.filter(isOnGround).flatMap(({ parts }) => parts)) {
      grid.alongLine(line, reach + 2 * grid.cell, (at, distance) => {
        if (roadside[at] > 0) grid.values[at] = Math.max(grid.values[at], roadside[at] - distance);
      });
    }
    return contourOf(grid);
  };
}
