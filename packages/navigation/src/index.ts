export type { Choice, NavEffect, NavEvent } from './events';
export { type RerouteFailure, rerouteFailureOf } from './failure';
export { navigate } from './navigate';
export { type Manoeuvre, roadNumberOf } from './route/manoeuvres';
export { type GuidedDirections, prepareRoute, type Route } from './route/route';
export { PreviewDriver } from './simulate/preview';
export { resumeNavigation, type Snapshot, snapshotOf, SnapshotSchema } from './snapshot';
export { type NavSettings, type NavState, type Offer, startNavigation } from './state';
export { stopsAhead } from './stops';
export {
  hasSignal,
  isMoving,
  isOnUnmappedRoad,
  lastManoeuvre,
  nextManoeuvre,
  nextPass,
  placeOf,
  pointerToLine,
  remainingM,
  remainingS,
  shownAlongM,
  speedLimitKmh,
  speedMps,
  thenManoeuvre,
} from './view';
export { wordManoeuvre, wordPrompt, wordSteps } from './voice/words';
