import type { CorrectionCategory } from '../../../../src/domain/correction';
import type { TextRange } from '../../../../src/domain/text/textRange';

export interface Diagnosis {
  category: CorrectionCategory;
  explanation: string;
}

/** A mistake in the essay. `fix` replaces its whole range. */
export interface Finding extends Diagnosis, TextRange {
  fix: string;
}
