export interface Candidate {
  key: string;
  cost: number;
}

/** `best` is the cheapest candidate so far. */
type CandidateFilter = (candidate: Candidate, best?: Candidate) => boolean;

/** No match of a full buffer costs this much. */
const MAX_MATCH_COST = 1_000_000;

/** Keeps the cheapest distinct keys. Of equal costs, the first added wins. */
export class Ranking {
  private readonly candidates: Candidate[] = [];
  private costLimit = MAX_MATCH_COST;

  constructor(
    private readonly capacity: number,
    private readonly isAllowed: CandidateFilter,
  ) {}

  acceptsCost(cost: number): boolean {
    return cost < this.costLimit;
  }

  add(key: string, cost: number): void {
    if (!this.acceptsCost(cost)) {
      return;
    }
    const duplicateIndex = this.candidates.findIndex(
      other => other.key === key,
    );
    if (duplicateIndex < 0) {
      if (this.isAllowed({ key, cost }, this.candidates[0])) {
        this.insertCandidate({ key, cost });
      }
    } else if (cost < this.candidates[duplicateIndex].cost) {
      this.candidates.splice(duplicateIndex, 1);
      this.insertCandidate({ key, cost });
    }
  }

  getCandidates(): readonly Candidate[] {
    return this.candidates;
  }

  getKeys(): string[] {
    return this.candidates.map(candidate => candidate.key);
  }

  private insertCandidate(candidate: Candidate): void {
    const { candidates, capacity } = this;
    let index = candidates.length;
    while (index > 0 && candidates[index - 1].cost > candidate.cost) {
      index--;
    }
    candidates.splice(index, 0, candidate);
    if (candidates.length > capacity) {
      candidates.pop();
    }
    if (candidates.length === capacity) {
      this.costLimit = candidates[capacity - 1].cost;
    }
  }
}
