import type { AnalysedEssay } from '../../../src/domain/essay';
import { applyResult } from '../../../src/state/results';
import { writeEssay } from '../../../src/storage/essayRecords';
import { getUserScope } from '../../../src/storage/keys';
import { USER_ID } from '../../fixtures/records';

/** Stores each essay with its vocabulary and mistake cards, as a finished analysis does. */
export async function seedResults(essays: AnalysedEssay[]) {
  for (const essay of essays) {
    await writeEssay(getUserScope(USER_ID), essay);
    await applyResult(USER_ID, essay);
  }
}
