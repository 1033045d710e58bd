export const REQUIREMENT_PENALTY = 20;

/** What one check found. It has a strength, or a suggestion with or without a weakness. */
export interface Observation {
  strength?: string;
  weakness?: string;
  suggestion?: string;
  /** Points taken from the skill's score, for a task requirement that no feature measures. */
  penalty?: number;
}

export interface Review {
  /** What was measured in this essay, for the criterion's comment. */
  evidence: string;
  /** Most important first. */
  observations: Observation[];
}
