import { listCategoryStats } from './categoryStats';

function buildSummary(wordCount: number, categoryCounts: object) {
  return { wordCount, result: { categoryCounts } };
}

it('lists the most frequent category first, with its rate per 100 words', () => {
  const summaries = [buildSummary(100, { articles: 1, tense: 2 }), buildSummary(300, { tense: 4 })];

  expect(listCategoryStats(summaries)).toMatchObject([
    { category: 'tense', mistakeCount: 6, ratePer100Words: 1.5 },
    { category: 'articles', mistakeCount: 1, ratePer100Words: 0.25 },
  ]);
});

it.each([
  [[4, 4, 1, 0], 'falling'],
  [[4, 4, 4, 5], 'steady'],
  [[0, 0, 0, 2], 'rising'],
  [[9, 4, 1], undefined],
])('gives the counts %j the trend %s', (counts, expectedTrend) => {
  const summaries = counts.map((articles) => buildSummary(200, { articles }));

  expect(listCategoryStats(summaries)[0].trend).toBe(expectedTrend);
});

it('does not treat more mistakes in longer essays as a rise', () => {
  const summaries = [100, 100, 400, 400].map((wordCount) =>
    buildSummary(wordCount, { articles: wordCount / 100 }),
  );

  expect(listCategoryStats(summaries)[0].trend).toBe('steady');
});
