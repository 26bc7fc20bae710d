import { getInteger, type PackedIntegers } from './packedIntegers';

export const ROOT_NODE = 0;
export const NO_NODE = -1;

/**
 * A tree in flat arrays. Nodes are numbered breadth first, and the children of
 * a node are sorted by label.
 */
export class Trie {
  private readonly firstChildren: Int32Array;
  private readonly parents: Int32Array;

  constructor(private readonly labels: string, childCounts: PackedIntegers) {
    this.firstChildren = new Int32Array(labels.length + 1);
    this.parents = new Int32Array(labels.length);
    let child = ROOT_NODE + 1;
    for (let node = ROOT_NODE; node < labels.length; node++) {
      this.firstChildren[node] = child;
      const childLimit = child + getInteger(childCounts, node);
      while (child < childLimit) {
        this.parents[child++] = node;
      }
    }
    this.firstChildren[labels.length] = child;
  }

  /** The root is its own parent. */
  getParent(node: number): number {
    return this.parents[node];
  }

  getLabel(node: number): string {
    return this.labels[node];
  }

  getFirstChild(node: number): number {
    return this.firstChildren[node];
  }

  /** Returns the number that follows the last child of `node`. */
  getChildLimit(node: number): number {
    return this.firstChildren[node + 1];
  }

  findChild(node: number, labelCode: number): number {
    let low = this.firstChildren[node];
    let high = this.firstChildren[node + 1] - 1;
    while (low <= high) {
      // eslint-disable-next-line no-bitwise -- the innermost loop of every search
      const middle = (low + high) >> 1;
      const middleCode = this.labels.charCodeAt(middle);
      if (middleCode === labelCode) {
        return middle;
      }
      if (middleCode < labelCode) {
        low = middle + 1;
      } else {
        high = middle - 1;
      }
    }
    return NO_NODE;
  }

  findNode(path: string, startNode: number = ROOT_NODE): number {
    let node = startNode;
    for (let index = 0; index < path.length && node !== NO_NODE; index++) {
      node = this.findChild(node, path.charCodeAt(index));
    }
    return node;
  }

  getPath(node: number): string {
    let path = '';
    for (
      let ancestor = node;
      ancestor !== ROOT_NODE;
      ancestor = this.parents[ancestor]
    ) {
      path = this.labels[ancestor] + path;
    }
    return path;
  }
}
