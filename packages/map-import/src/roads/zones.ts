import tzLookup from '@photostructure/tz-lookup';
import { driveSide, iso1A2Code } from '@rapideditor/country-coder';
import { E7, type RoadGraph, type Zone } from '@scenic/router';
import { Numbering } from './growing';

/** About 2 km. Looking a place up is slow, and only the cells on a border need it for each road. */
const CELL_E7 = 200_000;

/** Gives each segment the country and time zone of its middle. */
export function fillZones(graph: RoadGraph): void {
  const zones = new Numbering<Zone>();
  const zoneAt = (latE7: number, lngE7: number): number => {
    const [lat, lng] = [Math.min(90, latE7 / E7), Math.min(180, lngE7 / E7)];
    const [country, timeZone] = [iso1A2Code([lng, lat]), tzLookup(lat, lng)];
    return zones.numberOf(`${country} ${timeZone}`, () => ({
      country,
      timeZone,
      drivingSide: driveSide([lng, lat]) === 'left' ? 'left' : 'right',
    }));
  };
  const corners = new Map<number, number>();
  const cornerZone = (row: number, column: number): number => {
    const key = row * 20_000 + column;
    let zone = corners.get(key);
    if (zone === undefined) corners.set(key, (zone = zoneAt(row * CELL_E7, column * CELL_E7)));
    return zone;
  };

  const { segmentFirstPoint, pointLatE7, pointLngE7 } = graph;
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    const middle = Math.floor((segmentFirstPoint[segment] + segmentFirstPoint[segment + 1]) / 2);
    const [row, column] = [Math.floor(pointLatE7[middle] / CELL_E7), Math.floor(pointLngE7[middle] / CELL_E7)];
    const zone = cornerZone(row, column);
    const isInside =
      cornerZone(row + 1, column) === zone &&
      cornerZone(row, column + 1) === zone &&
      cornerZone(row + 1, column + 1) === zone;
    graph.segmentZone[segment] = isInside ? zone : zoneAt(pointLatE7[middle], pointLngE7[middle]);
  }
  Object.assign(graph, { zones: zones.values } satisfies Partial<RoadGraph>);
}
