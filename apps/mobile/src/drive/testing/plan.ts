import { measureLine } from '@scenic/core/geo/line';
import { offsetByM } from '@scenic/core/geo/measure';
import { directionsAlong } from '@scenic/core/testing/directionsAlong';
import type { DrivePlan } from '../drivePlan';

const start = { lat: 47, lng: 9 };
const corner = offsetByM(start, 30_000, 0);

/** 30 km east with a limit of 50 km/h, then 2 km north. */
export const LINE = measureLine([start, corner, offsetByM(corner, 0, 2000)]);

export const PLAN: DrivePlan = { name: 'Test road', options: {}, directions: directionsAlong([...LINE.points]) };
