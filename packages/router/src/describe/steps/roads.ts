import type { Step } from '@scenic/core/routing/directions';
import { segmentOf } from '../../graph/edges';
import type { RoadGraph } from '../../graph/roadGraph';
import { textAt } from '../../graph/texts';

const MAX_DESTINATIONS = 3;

const listAt = (graph: RoadGraph, text: number): string[] => textAt(graph, text)?.split(';') ?? [];

function shareNumber(graph: RoadGraph, a: number, b: number): boolean {
  if (a === 0 || b === 0 || a === b) return a !== 0 && a === b;
  const numbers = listAt(graph, a);
  return listAt(graph, b).some((number) => numbers.includes(number));
}

export const isNamed = ({ segmentName, segmentRef }: RoadGraph, edge: number): boolean =>
  segmentName[segmentOf(edge)] !== 0 || segmentRef[segmentOf(edge)] !== 0;

export const shareName = ({ segmentName }: RoadGraph, a: number, b: number): boolean =>
  segmentName[segmentOf(a)] !== 0 && segmentName[segmentOf(a)] === segmentName[segmentOf(b)];

/** Whether two edges share a name or a road number. */
export const isSameRoad = (graph: RoadGraph, a: number, b: number): boolean =>
  shareName(graph, a, b) || shareNumber(graph, graph.segmentRef[segmentOf(a)], graph.segmentRef[segmentOf(b)]);

/** Gives a step the name and number of the road that it leads to, and what the signs at `signedEdge` say. */
export function label(graph: RoadGraph, step: Step, edge: number, signedEdge = edge): Step {
  const name = textAt(graph, graph.segmentName[segmentOf(edge)]);
  const ref = textAt(graph, graph.edgeDestinationRef[signedEdge] || graph.segmentRef[segmentOf(edge)]);
  if (name) step.name = name;
  if (ref) step.ref = ref;
  if (graph.edgeDestinations[signedEdge] !== 0) {
    step.destinations = listAt(graph, graph.edgeDestinations[signedEdge]).slice(0, MAX_DESTINATIONS);
  }
  return step;
}
