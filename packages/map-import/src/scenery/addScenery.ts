import { ROAD_TYPES } from '@scenic/core/routing/options';
import { Apex, edgeLengthM, FULL_SHARE, ROAD_TYPE_BIT, RoadClass, type RoadGraph } from '@scenic/router';
import type { HeightAt } from '../roads/geometry';
import type { LandCover } from './landCover';
import { RoadProfile } from './roadProfile';
import { calmOf, roadTypesOf, scoreOf, type Setting, viewsOf } from './rubric';
import { type Surroundings, surveyor } from './surroundings';
import { fillTiers } from './tiers';
import { wholeRoads } from './wholeRoads';

/** How far along a road each thing makes itself felt. */
const REACH_M = { twist: 500, score: 600, climb: 1500, pass: 6000, viewpoint: 1000 };
const SHORT_STREET_M = 800;
const MOST_BEND_M = 0xffff;

const stored = (share: number): number => Math.round(Math.min(1, share) * FULL_SHARE);

function scoreRoad(graph: RoadGraph, road: RoadProfile, survey: (segment: number) => Surroundings): void {
  const { segments } = road;
  const bendM = road.bendM();
  const twist = road.evenedOut(
    segments.map((segment, i) => bendM[i] / graph.segmentLengthM[segment]),
    REACH_M.twist,
  );
  const spanM = road.spanM();
  const climbM = road.climbM(REACH_M.climb);
  const nearPass = road.nearness('pass', REACH_M.pass);
  const nearViewpoint = road.nearness('viewpoint', REACH_M.viewpoint);
  const settings = segments.map((segment, i): Setting =>
    Object.assign(survey(segment), {
      spanM,
      twist: twist[i],
      climbM: climbM[i],
      nearPass: nearPass[i],
      nearViewpoint: nearViewpoint[i],
    }),
  );

  const scores = segments.map((segment, i) => {
    const setting = settings[i];

    const [views, calm] = [viewsOf(setting), calmOf(graph, segment, setting)];
    graph.segmentBendM[segment] = Math.min(MOST_BEND_M, Math.round(bendM[i]));
    graph.segmentWater[segment] = stored(setting.water);
    graph.segmentWoods[segment] = stored(setting.woods);
    graph.segmentTown[segment] = stored(setting.town);
    graph.segmentViews[segment] = stored(views);
    graph.segmentCalm[segment] = stored(calm);
    return scoreOf(twist[i], views, calm);
  });
  road.evenedOut(scores, REACH_M.score).forEach((score, i) => {
    const segment = segments[i];
    // A tunnel or a stretch of gravel does not share in the score of the road around it.
    graph.segmentScore[segment] = Math.min(stored(score), 2 * graph.segmentCalm[segment]);
    const types = roadTypesOf(graph, segment, settings[i]);
    for (const type of ROAD_TYPES) if (types[type]) graph.segmentRoadTypes[segment] |= ROAD_TYPE_BIT[type];
  });
}

/** Fills the graph's scenery columns. Without woods, water or terrain, it goes by the roads alone. */
export function addScenery(graph: RoadGraph, land: LandCover, heightAt: HeightAt): void {
  const survey = surveyor(graph, land, heightAt);
  for (const edges of wholeRoads(graph)) {
    // Most roads are back streets and tracks, which score nothing; a short one has street corners and no bends.
    const isThroughRoad = edges.some((edge) => graph.segmentClass[edge >> 1] <= RoadClass.unclassified);
    if (!isThroughRoad && edges.reduce((sumM, edge) => sumM + edgeLengthM(graph, edge), 0) < SHORT_STREET_M) continue;
    const road = new RoadProfile(graph, edges);
    for (const { point, isHairpin } of road.bends()) graph.pointApex[point] = isHairpin ? Apex.hairpin : Apex.bend;
    if (isThroughRoad) scoreRoad(graph, road, survey);
  }
  fillTiers(graph);
}
