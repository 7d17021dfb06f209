import { type Network, NONE } from './network';

/** One way through the network. */
export interface Outcome {
  readonly spend: number;
  readonly joy: number;
  readonly slot: number;
}

export interface SweepOptions {
  /** The joy that a unit spent has to buy; below zero it rewards longer ways. */
  readonly price: number;
  /** More layers tell ways apart more finely, and take longer. */
  readonly layers: number;
}

/** A network with more links than this gets fewer layers, which bounds the work. */
const LARGE_LINK_COUNT = 6500;
const FEWEST_LAYERS = 6;
const State = { empty: 0, waiting: 1, done: 2 } as const;

/**
 * Finds the most enjoyable way through a network for each amount spent. Joy is a reward, so this is no shortest-path
 * search but a table: one slot for each link and each layer of spare time (or length) used, holding the best way found
 * to there. A way never returns to a junction, which makes the result very good rather than provably the best.
 */
export class Sweep {
  private state = new Uint8Array(0);
  private spend = new Float32Array(0);
  private worth = new Float32Array(0);
  private parent = new Int32Array(0);
  private junction = new Int32Array(0);
  /** The way's lowest junction number. Any lower one is new to it, which spares most checks for a circle. */
  private nearest = new Int32Array(0);
  private linkBestWorth = new Float32Array(0);
  private linkRank = new Uint32Array(0);
  /** Waiting slots of the current layer that the sweep has already passed. */
  private readonly behind: number[] = [];

  constructor(private readonly network: Network) {}

  run(limit: number, { price, layers }: SweepOptions): Outcome[] {
    const { linkCount, byNearness, departures, toGo, firstMove, nextMove, moveLink, moveSpend, moveJoy } = this.network;
    const least = Math.min(...departures.map((link) => this.network.spend[link] + toGo[link]));
    if (least >= limit) return [];
    const layerCount = Math.max(FEWEST_LAYERS, Math.floor(layers * Math.min(1, LARGE_LINK_COUNT / linkCount)));
    const layersPerUnit = layerCount / (limit - least);
    this.reset(layerCount);
    const { state, spend, worth, parent, junction, nearest, linkBestWorth, linkRank, behind } = this;
    const linkJunction = this.network.junction;

    for (const link of departures) {
      const spent = this.network.spend[link];
      if (spent + toGo[link] >= limit) continue;
      state[link] = State.waiting;
      spend[link] = spent;
      worth[link] = this.network.joy[link] - price * spent;
      parent[link] = NONE;
      junction[link] = nearest[link] = linkJunction[link];
    }

    for (let layer = 0; layer < layerCount; layer++) {
      const layerStart = layer * linkCount;
      for (let rank = byNearness.length; rank > 0 || behind.length > 0;) {
        const link = behind.length > 0 ? behind.pop()! : byNearness[--rank];
        const slot = layerStart + link;
        if (state[slot] !== State.waiting) continue;
        state[slot] = State.done;
        if (worth[slot] <= linkBestWorth[link]) continue;
        linkBestWorth[link] = worth[slot];

        for (let move = firstMove[link]; move !== NONE; move = nextMove[move]) {
          const next = moveLink[move];
          const nextWorth = worth[slot] + moveJoy[move] - price * moveSpend[move];
          if (nextWorth <= linkBestWorth[next]) continue;
          const nextSpend = spend[slot] + moveSpend[move];
          let nextLayer = Math.max(layer, Math.floor((nextSpend + toGo[next] - least) * layersPerUnit));
          if (nextLayer === layer && state[layerStart + next] === State.done) nextLayer++;
          if (nextLayer >= layerCount) continue;
          const to = nextLayer * linkCount + next;
          if (state[to] === State.waiting && nextWorth <= worth[to]) continue;
          if (this.passes(slot, linkJunction[next])) continue;
          state[to] = State.waiting;
          spend[to] = nextSpend;
          worth[to] = nextWorth;
          parent[to] = slot;
          junction[to] = linkJunction[next];
          nearest[to] = Math.min(nearest[slot], linkJunction[next]);
          if (nextLayer === layer && linkRank[next] >= rank) behind.push(next);
        }
      }
    }
    return this.outcomes(layerCount, price);
  }

  edgesOf(outcome: Outcome): number[] {
    const links: number[] = [];
    for (let slot = outcome.slot; slot !== NONE; slot = this.parent[slot]) links.push(slot % this.network.linkCount);
    const edges: number[] = [];
    for (const link of links.reverse()) this.network.unpack(link, edges);
    return edges;
  }

  private passes(slot: number, junction: number): boolean {
    for (; slot !== NONE && this.nearest[slot] <= junction; slot = this.parent[slot]) {
      if (this.junction[slot] === junction) return true;
    }
    return false;
  }

  private outcomes(layerCount: number, price: number): Outcome[] {
    const outcomes: Outcome[] = [];
    for (let layer = 0; layer < layerCount; layer++) {
      for (let link = 0; link < this.network.arrivalCount; link++) {
        const slot = layer * this.network.linkCount + link;
        const spend = this.spend[slot];
        if (this.state[slot] !== State.empty) outcomes.push({ slot, spend, joy: this.worth[slot] + price * spend });
      }
    }
    return outcomes;
  }

  private reset(layerCount: number): void {
    const { linkCount, byNearness } = this.network;
    const slotCount = layerCount * linkCount;
    if (this.state.length < slotCount) {
      const size = 2 * slotCount;
      this.state = new Uint8Array(size);
      [this.spend, this.worth] = [new Float32Array(size), new Float32Array(size)];
      [this.parent, this.junction, this.nearest] = [new Int32Array(size), new Int32Array(size), new Int32Array(size)];
      this.linkBestWorth = new Float32Array(Math.ceil(size / FEWEST_LAYERS));
      this.linkRank = new Uint32Array(this.linkBestWorth.length);
    }
    this.state.fill(State.empty, 0, slotCount);
    this.linkBestWorth.fill(-Infinity, 0, linkCount);
    byNearness.forEach((link, rank) => (this.linkRank[link] = rank));
  }
}
