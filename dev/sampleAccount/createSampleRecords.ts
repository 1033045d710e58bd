import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import sortBy from 'lodash/sortBy';

import { PUZZLES } from '../../src/content/puzzles';
import type { AnalysedEssay, Essay } from '../../src/domain/essay';
import { formatExamDate, suggestGoal } from '../../src/domain/goal/editGoal';
import type { Goal } from '../../src/domain/preferences';
import type { PuzzleResult } from '../../src/domain/puzzle/puzzleResult';
import { countWords } from '../../src/domain/text/countWords';
import { createSampleFeedback } from './createSampleFeedback';
import { INDEPENDENT_ESSAYS, SAMPLE_DRAFT } from './independentEssays';
import { REVISED_ESSAY } from './revisedEssay';
import type { SampleEssay, SampleQuestion } from './sampleEssay';
import { TASK_ESSAYS } from './taskEssays';

const DAYS_UNTIL_EXAM = 24;
const FAILED_PUZZLE_INDEXES = [2, 7];

export const SAMPLE_ESSAYS = [...TASK_ESSAYS, REVISED_ESSAY, ...INDEPENDENT_ESSAYS];

interface SampleRecords {
  /** Oldest first. */
  essays: Essay[];
  puzzleResults: PuzzleResult[];
  goal: Goal;
}

/** The dates are relative to `now`. The ids are fixed, so storing the records twice adds nothing. */
export function createSampleRecords(now: number): SampleRecords {
  const analysedEssays = SAMPLE_ESSAYS.flatMap((sample) => createVersions(sample, now));
  return {
    essays: [
      ...sortBy(analysedEssays, 'createdAt'),
      createDraft('sample-draft', SAMPLE_DRAFT, now),
    ],
    puzzleResults: createPuzzleResults(now),
    goal: { ...suggestGoal('ielts_t2'), examDate: formatExamDate(addDays(now, DAYS_UNTIL_EXAM)) },
  };
}

function createVersions(
  { chainId, versions, ...question }: SampleEssay,
  now: number,
): AnalysedEssay[] {
  const getEssayId = (versionIndex: number): string => `${chainId}-${versionIndex + 1}`;
  return versions.map((version, index) => {
    const body = version.paragraphs.join('\n\n');
    const essay: Essay = {
      ...createDraft(
        getEssayId(index),
        { ...question, body },
        subDays(now, version.daysAgo).getTime(),
      ),
      chainId,
      version: index + 1,
      parentEssayId: index > 0 ? getEssayId(index - 1) : undefined,
      status: 'analysed',
    };
    return { ...essay, feedback: createSampleFeedback(essay, version) };
  });
}

function createDraft(
  id: string,
  content: SampleQuestion & { body: string },
  createdAt: number,
): Essay {
  return {
    ...content,
    id,
    wordCount: countWords(content.body),
    source: 'typed',
    chainId: id,
    version: 1,
    status: 'draft',
    createdAt,
    updatedAt: createdAt,
  };
}

function createPuzzleResults(now: number): PuzzleResult[] {
  const puzzles = [...PUZZLES.easy.slice(0, 6), ...PUZZLES.medium.slice(0, 4)];
  return puzzles.map((puzzle, index) => ({
    id: `sample-${puzzle.id}`,
    puzzleId: puzzle.id,
    isSolved: !FAILED_PUZZLE_INDEXES.includes(index),
    moveCount: puzzle.sentences.length - 1,
    createdAt: subDays(now, 3 * (puzzles.length - index)).getTime(),
  }));
}
