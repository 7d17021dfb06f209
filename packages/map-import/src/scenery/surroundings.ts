import { moveToward } from '@scenic/core/geo/measure';
import { E7, latLngOnEdge, RoadClass, type RoadGraph, SegmentFlag } from '@scenic/router';
import type { HeightAt } from '../roads/geometry';
import { Cover, type LandCover } from './landCover';
import { Raster } from './raster';

/** What lies around a segment. Each is a share from 0 to 1. */
export interface Surroundings {
  water: number;
  coast: number;
  woods: number;
  town: number;
  works: number;
  relief: number;
  altitude: number;
}

const SAMPLE_M = 120;
const STREET_UNIT_M = 10;
/** Metres of residential street in the nine cells around a place, in a hamlet and in a town. */
const STREETS_M = { few: 150, many: 900 };
/** A town's speed limit or street lights make it a town by this much, even where no side street is mapped. */
const BUILT_UP = 0.5;
const HORIZON = { distanceM: 500, headingsDeg: [0, 60, 120, 180, 240, 300] };
const RELIEF_M = { flat: 25, steep: 260 };
const ALTITUDE_M = { low: 700, high: 2000 };

/** 0 up to `low`, 1 from `high`, and a straight line between them. */
export const ramp = (value: number, low: number, high: number): number =>
  Math.min(1, Math.max(0, (value - low) / (high - low)));

/** Visits evenly spaced places on a segment, each with the share of its length that it stands for. */
function sample(graph: RoadGraph, segment: number, visit: (latE7: number, lngE7: number, share: number) => void): void {
  const lengthM = graph.segmentLengthM[segment];
  const count = Math.ceil(lengthM / SAMPLE_M);
  for (let i = 0; i < count; i++) {
    const { lat, lng } = latLngOnEdge(graph, 2 * segment, ((i + 0.5) * lengthM) / count);
    visit(lat * E7, lng * E7, 1 / count);
  }
}

/** Towns are told by their streets, which every extract has. */
function streetRaster(graph: RoadGraph): Raster {
  const streets = new Raster();
  graph.segmentClass.forEach((roadClass, segment) => {
    if (roadClass !== RoadClass.residential && roadClass !== RoadClass.livingStreet) return;
    const units = graph.segmentLengthM[segment] / STREET_UNIT_M;
    sample(graph, segment, (latE7, lngE7, share) => streets.add(latE7, lngE7, Math.round(units * share)));
  });
  return streets;
}

function terrainAround(graph: RoadGraph, segment: number, heightAt: HeightAt) {
  const middle = latLngOnEdge(graph, 2 * segment, graph.segmentLengthM[segment] / 2);
  const hereM = heightAt(middle.lat, middle.lng) ?? NaN;
  if (Number.isNaN(hereM)) return { relief: 0, altitude: 0, seesSea: false };
  let [lowM, highM, atSeaLevel] = [hereM, hereM, 0];
  for (const headingDeg of HORIZON.headingsDeg) {
    const { lat, lng } = moveToward(middle, headingDeg, HORIZON.distanceM);
    const heightM = heightAt(lat, lng) ?? NaN;
    if (heightM < lowM) lowM = heightM;
    if (heightM > highM) highM = heightM;
    if (heightM === 0) atSeaLevel++;
  }
  return {
    relief: ramp(highM - lowM, RELIEF_M.flat, RELIEF_M.steep),
    altitude: ramp(hereM, ALTITUDE_M.low, ALTITUDE_M.high),
    seesSea: atSeaLevel > 0 && highM > 0,
  };
}

export function surveyor(graph: RoadGraph, land: LandCover, heightAt: HeightAt): (segment: number) => Surroundings {
  const streets = streetRaster(graph);
  return (segment) => {
    const { relief, altitude, seesSea } = terrainAround(graph, segment, heightAt);
    const around = { water: 0, coast: 0, woods: 0, town: 0, works: 0, relief, altitude };
    // Terrain tiles hold the sea at exactly 0, which finds it in an extract of roads alone.
    const sea = seesSea && !land.hasCoastline ? Cover.coast : 0;
    sample(graph, segment, (latE7, lngE7, share) => {
      const cover = land.raster.at(latE7, lngE7) | sea;
      if (cover & (Cover.freshWater | Cover.coast)) around.water += share;
      if (cover & Cover.coast) around.coast += share;
      if (cover & Cover.woods) around.woods += share;
      if (cover & Cover.works) around.works += share;
      around.town += share * ramp(streets.sumAround(latE7, lngE7, 1) * STREET_UNIT_M, STREETS_M.few, STREETS_M.many);
    });
    const flags = graph.segmentFlags[segment];
    if (flags & SegmentFlag.builtUp) around.town = Math.max(around.town, BUILT_UP);
    return flags & SegmentFlag.tunnel ? { ...around, water: 0, coast: 0, woods: 0, relief: 0, altitude: 0 } : around;
  };
}
