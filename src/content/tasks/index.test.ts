import countBy from 'lodash/countBy';
import sum from 'lodash/sum';

import { EXAM_FORMATS, EXAM_MODES } from '../../domain/examModes';
import { sourceMaterialSchema } from '../../domain/sourceMaterial';
import { findTask, TASKS } from '.';

const CHARTS = TASKS.map((task) => task.sourceMaterial).filter(
  (material) => material?.kind === 'chart',
);

/** The Cambridge mode describes B2 First, and this task is a longer C1 Advanced essay. */
const C1_ADVANCED_TASK_ID = 'task-26';

function listTaskIds(predicate) {
  return TASKS.filter(predicate).map((task) => task.id);
}

describe('TASKS', () => {
  it('has eight tasks in each level', () => {
    expect(countBy(TASKS, 'level')).toEqual({
      beginner: 8,
      intermediate: 8,
      advanced: 8,
      expert: 8,
    });
  });

  it('numbers the ids in course order', () => {
    expect(listTaskIds((task) => task.id !== `task-${task.order}`)).toEqual([]);
  });

  it('gives each task its own title', () => {
    expect(new Set(TASKS.map((task) => task.title)).size).toBe(32);
  });

  it('covers every exam mode', () => {
    expect(new Set(TASKS.map((task) => task.mode))).toEqual(new Set(EXAM_MODES));
  });

  it('gives each task a prompt that an essay can store', () => {
    expect(listTaskIds(({ prompt }) => prompt === '' || prompt.length > 3000)).toEqual([]);
  });

  it('gives each task three to five tips', () => {
    expect(listTaskIds(({ tips }) => tips.length < 3 || tips.length > 5)).toEqual([]);
  });

  it('gives each task a word range that can be analysed', () => {
    const invalidIds = listTaskIds(
      ({ minWords, maxWords }) => minWords < 50 || maxWords <= minWords || maxWords > 1500,
    );

    expect(invalidIds).toEqual([]);
  });

  it('keeps each word range within the range of its exam', () => {
    const differingIds = listTaskIds((task) => {
      const { minWords = 0, maxWords = Infinity } = EXAM_FORMATS[task.mode].wordRange ?? {};
      return task.minWords < minWords || task.maxWords > maxWords;
    });

    expect(differingIds).toEqual([C1_ADVANCED_TASK_ID]);
  });

  it('gives each exam task the time of its exam', () => {
    const differingIds = listTaskIds(
      ({ mode, minutes }) => minutes !== (EXAM_FORMATS[mode].minutes ?? minutes),
    );

    expect(differingIds).toEqual([C1_ADVANCED_TASK_ID]);
  });
});

describe('source material', () => {
  it('is present in every task whose mode needs it', () => {
    const invalidIds = listTaskIds(({ mode, sourceMaterial }) => {
      const { sourceKinds } = EXAM_FORMATS[mode];
      return sourceKinds.length > 0 && !sourceKinds.includes(sourceMaterial?.kind);
    });

    expect(invalidIds).toEqual([]);
  });

  it('matches the schema', () => {
    const schema = sourceMaterialSchema.optional();

    expect(listTaskIds((task) => !schema.safeParse(task.sourceMaterial).success)).toEqual([]);
  });

  it('includes every chart type', () => {
    expect(new Set(CHARTS.map((chart) => chart.chartType))).toEqual(
      new Set(['bar', 'line', 'pie', 'table']),
    );
  });

  it('has percentages that sum to 100 in each series', () => {
    const totals = CHARTS.filter((chart) => chart.unit === '%').flatMap((chart) =>
      chart.series.map(({ values }) => sum(values)),
    );

    expect(totals).toEqual([100, 100, 100, 100]);
  });
});

describe('findTask', () => {
  it('finds a task by id', () => {
    expect(findTask('task-1')).toMatchObject({ title: 'A place you love', unlockScore: 50 });
  });

  it('returns undefined for an unknown id', () => {
    expect(findTask('task-33')).toBeUndefined();
  });
});
