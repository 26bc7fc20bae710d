export const ROOT_NODE = 0;
export const NO_NODE = -1;

/**
 * A tree in flat arrays. Nodes are numbered breadth first, and the children of
 * a node are sorted by label.
 */
export class Trie {
  private readonly firstChildren: Int32Array;

  constructor(private readonly labels: string, childCounts: readonly number[]) {
    this.firstChildren = new Int32Array(childCounts.length + 1);
    this.firstChildren[ROOT_NODE] = ROOT_NODE + 1;
    for (let node = 0; node < childCounts.length; node++) {
      this.firstChildren[node + 1] =
        this.firstChildren[node] + childCounts[node];
    }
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
    return node === ROOT_NODE
      ? ''
      : this.getPath(this.findParent(node)) + this.labels[node];
  }

  private findParent(node: number): number {
    let low = ROOT_NODE;
    let high = node;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.getChildLimit(middle) <= node) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}

export interface TrieLayout {
  labels: string;
  childCounts: number[];
  /** The concatenated labels from the root to each node. */
  paths: string[];
}

export function buildTrieLayout(keys: Iterable<string>): TrieLayout {
  const childCountsByPath = new Map([['', 0]]);
  const pathsByDepth = [['']];
  function addPath(path: string): void {
    if (childCountsByPath.has(path)) {
      return;
    }
    const parentPath = path.slice(0, -1);
    addPath(parentPath);
    childCountsByPath.set(parentPath, childCountsByPath.get(parentPath)! + 1);
    childCountsByPath.set(path, 0);
    (pathsByDepth[path.length] ??= []).push(path);
  }
  [...keys].sort().forEach(addPath);
  const paths = pathsByDepth.flat();
  return {
    labels: paths.map(path => path.slice(-1) || ' ').join(''),
    childCounts: paths.map(path => childCountsByPath.get(path)!),
    paths,
  };
}
