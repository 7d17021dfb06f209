/** Numbers a few of the graph's nodes from 0 up. Starting afresh clears nothing. */
export class NodeNumbers {
  count = 0;
  readonly nodes: number[] = [];
  private readonly nodeNumber: Uint32Array;

  constructor(nodeCount: number) {
    this.nodeNumber = new Uint32Array(nodeCount);
  }

  /** -1 if the node has none. */
  find(node: number): number {
    const number = this.nodeNumber[node];
    return number < this.count && this.nodes[number] === node ? number : -1;
  }

  add(node: number): number {
    this.nodes[this.count] = node;
    return (this.nodeNumber[node] = this.count++);
  }
}
