/** From the most important road down, so that classes can be compared. */
export const RoadClass = {
  motorway: 0,
  trunk: 1,
  primary: 2,
  secondary: 3,
  tertiary: 4,
  unclassified: 5,
  residential: 6,
  livingStreet: 7,
  service: 8,
  track: 9,
  ferry: 10,
} as const;
export type RoadClass = (typeof RoadClass)[keyof typeof RoadClass];

export const SegmentFlag = {
  link: 1 << 0,
  roundabout: 1 << 1,
  tunnel: 1 << 2,
  bridge: 1 << 3,
  toll: 1 << 4,
  unpaved: 1 << 5,
  /** Paved, but cobbled or in bad repair. */
  rough: 1 << 6,
  /** A driveway, parking aisle or drive-through. */
  driveway: 1 << 7,
  /** A motorway, or a road signed for motor traffic only: what "avoid motorways" avoids. */
  motorway: 1 << 8,
  /** Lit, with pavements, or with a town's speed limit. */
  builtUp: 1 << 9,
  /** Part of a small group of roads that cannot be both reached and left. */
  island: 1 << 10,
  /** A ferry or a car train. */
  ferry: 1 << 11,
  /** On the way, or at either end. */
  trafficLights: 1 << 12,
} as const;

export const NodeFlag = {
  trafficLights: 1 << 0,
  miniRoundabout: 1 << 1,
  barrier: 1 << 2,
  /** A public paved road meets here, so any lesser road begins here. */
  public: 1 << 3,
} as const;

export const EdgeFlag = {
  /** Some turn restriction begins with this edge. */
  startsRestriction: 1 << 0,
  /** Against the direction of a one-way street. */
  wrongWay: 1 << 1,
} as const;
