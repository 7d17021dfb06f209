import { haversineM } from '@scenic/core/geo/measure';
import { mpsToKmh } from '@scenic/core/units';
import { E7, type LandmarkKind, NodeFlag, RoadClass } from '@scenic/router';
import type { OsmArea, OsmConsumer, OsmLine, OsmNode, OsmRelation, OsmWay, Tags, WayNodes } from '../osm/types';
import { Growing, Numbering } from './growing';
import { barrierDelayS, barrierRules } from './tags/barrier';
import { labelsOf, nameOf } from './tags/labels';
import { landmarkKindOf, statedHeightM } from './tags/landmark';
import { type Restriction, restrictionsOf } from './tags/restriction';
import { roadClassOf } from './tags/roadClass';
import { isDrivingKey, type RoadKind, roadKindOf } from './tags/roadKind';
import { crossingS } from './tags/speed';
import { type Permission, permissionOf } from './tags/timetable';

/** What a tagged node on a road means for drivers. */
export interface NodeKind {
  readonly flags: number;
  readonly delayS: number;
  readonly barrier?: Permission;
}

export interface FoundLandmark {
  readonly kind: LandmarkKind;
  readonly name: number;
  readonly latE7: number;
  readonly lngE7: number;
  readonly heightM: number | undefined;
}

const TRAFFIC_LIGHTS_DELAY_S = 6;
/** Lights for people crossing are green for the road most of the time. */
const CROSSING_LIGHTS_DELAY_S = 1;

function nodeKindOf(tags: Tags): NodeKind | undefined {
  const hasLights = tags.highway?.includes('traffic_signals');
  const isMini = tags.highway === 'mini_roundabout';
  if (!hasLights && !isMini && !tags.barrier) return undefined;
  const barrier = permissionOf((vehicle) => barrierRules(tags, vehicle) ?? [{ access: 0 }]);
  const restricts = barrier.atBest !== 0 || barrier.timetable;
  const lightsS = tags.crossing ? CROSSING_LIGHTS_DELAY_S : TRAFFIC_LIGHTS_DELAY_S;
  return {
    flags:
      (hasLights ? NodeFlag.trafficLights : 0) |
      (isMini ? NodeFlag.miniRoundabout : 0) |
      (restricts ? NodeFlag.barrier : 0),
    delayS: barrierDelayS(tags) + (hasLights ? lightsS : 0),
    ...(restricts && { barrier }),
  };
}

function lengthM({ latE7, lngE7 }: OsmLine): number {
  let sumM = 0;
  for (let i = 1; i < latE7.length; i++) {
    sumM += haversineM(latE7[i - 1] / E7, lngE7[i - 1] / E7, latE7[i] / E7, lngE7[i] / E7);
  }
  return sumM;
}

/** Takes the roads out of a read of the extracts. A line is a way, or a part of one that the extract's edge cut. */
export class RoadCollector implements OsmConsumer {
  readonly roadKinds = new Numbering<RoadKind | undefined>();
  readonly nodeKinds = new Numbering<NodeKind>();
  readonly texts = new Numbering<string>();
  readonly restrictions: Restriction[] = [];
  /** Only for the ways that restrictions name. */
  readonly linesOfWay = new Map<number, number[]>();
  readonly landmarks: FoundLandmark[] = [];

  readonly lineKind = new Growing(Uint32Array);
  readonly lineLabels = new Growing(Uint32Array);
  readonly lineFirstVertex = new Growing(Uint32Array);
  readonly vertexOsmNode = new Growing(Uint32Array);
  readonly vertexLatE7 = new Growing(Int32Array);
  readonly vertexLngE7 = new Growing(Int32Array);
  osmNodeKind = new Uint32Array(0);
  osmNodes: WayNodes = { count: 0, indexOf: () => -1 };

  constructor() {
    this.texts.numberOf('', () => '');
    this.nodeKinds.numberOf('', () => ({ flags: 0, delayS: 0 }));
    this.lineFirstVertex.push(0);
  }

  relation(relation: OsmRelation): void {
    for (const restriction of restrictionsOf(relation)) {
      this.restrictions.push(restriction);
      const { fromWays, viaWays, toWays } = restriction;
      for (const way of [...fromWays, ...viaWays, ...toWays]) this.linesOfWay.set(way, []);
    }
  }

  start(wayNodes: WayNodes): void {
    this.osmNodes = wayNodes;
    this.osmNodeKind = new Uint32Array(wayNodes.count);
  }

  node({ index, latE7, lngE7, tags }: OsmNode): void {
    this.addLandmark(tags, latE7, lngE7);
    const kind = index < 0 ? undefined : nodeKindOf(tags);
    if (kind) this.osmNodeKind[index] = this.nodeKinds.numberOf(JSON.stringify(kind), () => kind);
  }

  wantsWay(tags: Tags): boolean {
    return roadClassOf(tags) !== undefined;
  }

  way({ id, tags, parts }: OsmWay): void {
    const kind = this.kindOf(tags, parts);
    if (!this.roadKinds.values[kind]) return;
    const labels = labelsOf(tags).map((label) => this.textOf(label));
    for (const { nodeIndexes, latE7, lngE7 } of parts) {
      if (nodeIndexes.every((node) => node === nodeIndexes[0])) continue;
      this.linesOfWay.get(id)?.push(this.lineKind.length);
      this.lineKind.push(kind);
      for (const label of labels) this.lineLabels.push(label);
      nodeIndexes.forEach((node, i) => {
        if (i > 0 && node === nodeIndexes[i - 1]) return;
        this.vertexOsmNode.push(node);
        this.vertexLatE7.push(latE7[i]);
        this.vertexLngE7.push(lngE7[i]);
      });
      this.lineFirstVertex.push(this.vertexOsmNode.length);
    }
  }

  wantsArea(tags: Tags): boolean {
    return tags.amenity === 'fuel';
  }

  area({ tags, rings: [{ latE7, lngE7 }] }: OsmArea): void {
    const mean = (values: readonly number[]) => Math.round(values.reduce((a, b) => a + b) / values.length);
    this.addLandmark(tags, mean(latE7), mean(lngE7));
  }

  private kindOf(tags: Tags, parts: readonly OsmLine[]): number {
    let key = '';
    for (const name in tags) if (isDrivingKey(name)) key += `${name}=${tags[name]}\n`;
    const number = this.roadKinds.numberOf(key, () => roadKindOf(tags));
    const kind = this.roadKinds.values[number];
    const durationS = kind?.roadClass === RoadClass.ferry && crossingS(tags);
    if (!kind || !durationS) return number;
    const cruiseKmh = Math.max(1, mpsToKmh(parts.reduce((sumM, part) => sumM + lengthM(part), 0) / durationS));
    const directions = kind.directions.map((direction) => ({ ...direction, cruiseKmh }));
    return this.roadKinds.numberOf(`${key}${cruiseKmh}`, () => ({ ...kind, directions }));
  }

  private textOf(text: string): number {
    return text ? this.texts.numberOf(text, () => text) : 0;
  }

  private addLandmark(tags: Tags, latE7: number, lngE7: number): void {
    const kind = landmarkKindOf(tags);
    if (kind)
      this.landmarks.push({ kind, name: this.textOf(nameOf(tags)), latE7, lngE7, heightM: statedHeightM(tags) });
  }
}
