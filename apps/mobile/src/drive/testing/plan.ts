import { measureLine } from '@scenic/core/geo/line';
import { offsetByM } from '@scenic/core/geo/measure';
import { encodePolyline } from '@scenic/core/geo/polyline';
import type { DrivePlan } from '../drivePlan';

const start = { lat: 47, lng: 9 };
const corner = offsetByM(start, 30_000, 0);
const end = offsetByM(corner, 0, 2000);

/** 30 km east with a limit of 50 km/h, then left for 2 km. */
export const LINE = measureLine([start, corner, end]);

export const PLAN: DrivePlan = {
  name: 'Test road',
  options: {},
  directions: {
    polyline: encodePolyline(LINE.points),
    lengthKm: 32,
    durationS: 2400,
    ascentM: 320,
    elevation: Array.from({ length: 321 }, (_, i) => 500 + i),
    steps: [
      { type: 'depart', location: start, atM: 0 },
      { type: 'turn', modifier: 'left', name: 'Pass Road', location: corner, atM: 30_000 },
      { type: 'arrive', location: end, atM: 32_000 },
    ],
    waypoints: [
      { ...start, atM: 0 },
      { ...end, atM: 32_000 },
    ],
    timeMarks: [
      { atM: 0, atS: 0 },
      { atM: 32_000, atS: 2400 },
    ],
    speedLimits: [{ fromM: 0, toM: 30_000, kmh: 50 }],
    tunnels: [],
    highlights: [],
    facts: {
      bends: 0,
      hairpins: 0,
      waterKm: 0,
      woodsKm: 0,
      roadTypeShares: { scenic: 0, bRoad: 0, countryLane: 0, coastal: 0, mountainPass: 0 },
    },
    notices: [],
    difficulty: 'easy',
    roadTypes: [],
    countries: ['CH'],
  },
};
