export interface Candidate {
  key: string;
  cost: number;
}

/** No match of a full buffer costs this much. */
const MAX_MATCH_COST = 1_000_000;

/** Keeps the cheapest distinct keys. Of equal costs, the first added wins. */
export class Ranking {
  private candidates: Candidate[] = [];

  constructor(
    private readonly capacity: number,
    private readonly isAllowed: (key: string) => boolean,
    private costLimit: number = MAX_MATCH_COST,
  ) {}

  acceptsCost(cost: number): boolean {
    return cost < this.costLimit;
  }

  add(key: string, cost: number): void {
    if (!this.acceptsCost(cost) || !this.isAllowed(key)) {
      return;
    }
    const cheaper = this.candidates.filter(other => other.cost <= cost);
    if (cheaper.some(other => other.key === key)) {
      return;
    }
    const costlier = this.candidates.filter(
      other => other.cost > cost && other.key !== key,
    );
    this.candidates = [...cheaper, { key, cost }, ...costlier].slice(
      0,
      this.capacity,
    );
    if (this.candidates.length === this.capacity) {
      this.costLimit = this.candidates[this.capacity - 1].cost;
    }
  }

  getCandidates(): readonly Candidate[] {
    return this.candidates;
  }

  getKeys(): string[] {
    return this.candidates.map(candidate => candidate.key);
  }
}
