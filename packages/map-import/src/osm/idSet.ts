const PAGE_IDS = 2 ** 16;

interface Page {
  lows: Uint16Array;
  size: number;
  firstIndex: number;
}

/** The first position whose value is not below `low`. */
function positionOf({ lows, size }: Page, low: number): number {
  if (size === 0 || lows[size - 1] < low) return size;
  let from = 0;
  let to = size - 1;
  while (from < to) {
    const middle = (from + to) >> 1;
    if (lows[middle] < low) from = middle + 1;
    else to = middle;
  }
  return from;
}

/** A set of OSM ids at two to four bytes each. Ids come in runs, so each page of 65,536 keeps only sorted low bits. */
export class IdSet {
  private readonly pages = new Map<number, Page>();
  private lastKey = NaN;
  private lastPage: Page | undefined;

  private pageAt(key: number): Page | undefined {
    if (key !== this.lastKey) {
      this.lastKey = key;
      this.lastPage = this.pages.get(key);
    }
    return this.lastPage;
  }

  /** Whether the id is new. */
  add(id: number): boolean {
    const key = Math.floor(id / PAGE_IDS);
    const low = id - key * PAGE_IDS;
    let page = this.pageAt(key);
    if (!page) {
      page = this.lastPage = { lows: new Uint16Array(8), size: 0, firstIndex: 0 };
      this.pages.set(key, page);
    }
    const position = positionOf(page, low);
    if (position < page.size && page.lows[position] === low) return false;
    if (page.size === page.lows.length) {
      const grown = new Uint16Array(page.size * 2);
      grown.set(page.lows);
      page.lows = grown;
    }
    if (position < page.size) page.lows.copyWithin(position + 1, position, page.size);
    page.lows[position] = low;
    page.size++;
    return true;
  }

  /** Numbers the ids in ascending order for `indexOf`, and returns their count. */
  assignIndexes(): number {
    let count = 0;
    for (const [, page] of [...this.pages].sort(([a], [b]) => a - b)) {
      page.firstIndex = count;
      count += page.size;
    }
    return count;
  }

  /** -1 for an id that was never added. */
  indexOf(id: number): number {
    const key = Math.floor(id / PAGE_IDS);
    const page = this.pageAt(key);
    if (!page) return -1;
    const low = id - key * PAGE_IDS;
    const position = positionOf(page, low);
    return position < page.size && page.lows[position] === low ? page.firstIndex + position : -1;
  }
}
