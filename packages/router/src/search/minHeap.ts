/** Doubles an array, keeping its contents. */
export function grown<Column extends Float64Array | Float32Array | Int32Array | Uint32Array | Uint8Array>(
  column: Column,
): Column {
  const larger = new (column.constructor as new (length: number) => Column)(2 * column.length);
  larger.set(column);
  return larger;
}

/** A binary heap of whole numbers. To lower an item's key, push it again and skip it when it comes up twice. */
export class MinHeap {
  size = 0;
  private keys = new Float64Array(256);
  private items = new Uint32Array(256);

  get minKey(): number {
    return this.size === 0 ? Infinity : this.keys[0];
  }

  clear(): void {
    this.size = 0;
  }

  push(item: number, key: number): void {
    if (this.size === this.keys.length) {
      this.keys = grown(this.keys);
      this.items = grown(this.items);
    }
    const { keys, items } = this;
    let at = this.size++;
    while (at > 0) {
      const parent = (at - 1) >> 1;
      if (keys[parent] <= key) break;
      keys[at] = keys[parent];
      items[at] = items[parent];
      at = parent;
    }
    keys[at] = key;
    items[at] = item;
  }

  pop(): number {
    const { keys, items } = this;
    const top = items[0];
    const size = --this.size;
    const key = keys[size];
    let at = 0;
    for (let child = 1; child < size; child = 2 * at + 1) {
      if (child + 1 < size && keys[child + 1] < keys[child]) child++;
      if (keys[child] >= key) break;
      keys[at] = keys[child];
      items[at] = items[child];
      at = child;
    }
    keys[at] = key;
    items[at] = items[size];
    return top;
  }
}
