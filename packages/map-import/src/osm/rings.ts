import { emptyLine } from './nodeStore';
import type { OsmLine, OsmRing } from './types';

/** Bridging compares every loose end with every other, so beyond this many each chain closes on itself. */
const MAX_BRIDGED_CHAINS = 2000;

type Chain = ReturnType<typeof emptyLine>;

const firstId = (line: OsmLine) => line.nodeIds[0];
const lastId = (line: OsmLine) => line.nodeIds[line.nodeIds.length - 1];
export const isClosed = (line: OsmLine): boolean => firstId(line) === lastId(line);

function pushNode(chain: Chain, line: OsmLine, i: number): void {
  if (lastId(chain) === line.nodeIds[i]) return;
  chain.nodeIds.push(line.nodeIds[i]);
  chain.nodeIndexes.push(line.nodeIndexes[i]);
  chain.latE7.push(line.latE7[i]);
  chain.lngE7.push(line.lngE7[i]);
}

function append(chain: Chain, line: OsmLine, backwards = false): Chain {
  const count = line.nodeIds.length;
  for (let i = 0; i < count; i++) pushNode(chain, line, backwards ? count - 1 - i : i);
  return chain;
}

/** Joins lines that share an end node, in whichever direction they were drawn. */
function joinAtSharedEnds(lines: readonly OsmLine[]): Chain[] {
  const linesByEnd = new Map<number, OsmLine[]>();
  for (const line of lines.filter((open) => !isClosed(open))) {
    for (const id of [firstId(line), lastId(line)]) {
      if (!linesByEnd.get(id)?.push(line)) linesByEnd.set(id, [line]);
    }
  }
  const unused = new Set(lines);
  const extend = (chain: Chain) => {
    while (!isClosed(chain)) {
      const next = linesByEnd.get(lastId(chain))?.find((line) => unused.has(line));
      if (!next) break;
      unused.delete(next);
      append(chain, next, firstId(next) !== lastId(chain));
    }
    return chain;
  };
  const chains: Chain[] = [];
  for (const line of unused) {
    unused.delete(line);
    const chain = extend(append(emptyLine(), line));
    chains.push(isClosed(chain) ? chain : extend(append(emptyLine(), chain, true)));
  }
  return chains;
}

/** Closes a clipped outline by going from each loose end to the nearest other one. */
function bridgeGaps(open: Chain[]): Chain[] {
  const rings: Chain[] = [];
  const candidates = open.length <= MAX_BRIDGED_CHAINS ? open : [];
  for (let chain = open.pop(); chain; chain = open.pop()) {
    for (;;) {
      const [lat, lng] = [chain.latE7[chain.latE7.length - 1], chain.lngE7[chain.lngE7.length - 1]];
      const gapTo = (line: OsmLine, i: number) => Math.hypot(line.latE7[i] - lat, line.lngE7[i] - lng);
      let best = { gap: gapTo(chain, 0), position: -1, backwards: false };
      candidates.forEach((other, position) => {
        for (const backwards of [false, true]) {
          const gap = gapTo(other, backwards ? other.nodeIds.length - 1 : 0);
          if (gap < best.gap) best = { gap, position, backwards };
        }
      });
      if (best.position < 0) break;
      append(chain, open.splice(best.position, 1)[0], best.backwards);
    }
    pushNode(chain, chain, 0);
    rings.push(chain);
  }
  return rings;
}

const toRings = (closed: readonly OsmLine[], isHole: boolean): OsmRing[] =>
  closed.filter((ring) => ring.nodeIds.length > 3).map((ring) => ({ ...ring, isHole }));

/** The ring of a closed way, across any nodes that the extract lacks. */
export function ringOfWay(parts: readonly OsmLine[]): OsmRing[] {
  if (parts.length === 0 || (parts.length === 1 && isClosed(parts[0]))) return toRings(parts, false);
  const chain = parts.reduce<Chain>((joined, part) => append(joined, part), emptyLine());
  pushNode(chain, chain, 0);
  return toRings([chain], false);
}

/** The rings that a multipolygon's members of one role make. */
export function assembleRings(lines: readonly OsmLine[], isHole: boolean): { rings: OsmRing[]; isClipped: boolean } {
  const chains = joinAtSharedEnds(lines);
  const closed = chains.filter(isClosed);
  const bridged = bridgeGaps(chains.filter((chain) => !isClosed(chain)));
  return { rings: toRings([...closed, ...bridged], isHole), isClipped: closed.length < chains.length };
}
