import type { SourceMaterialOf } from '../../../domain/sourceMaterial';

export type Chart = SourceMaterialOf<'chart'>;

const CHART_TYPE_LABELS: Record<Chart['chartType'], string> = {
  bar: 'Bar chart',
  line: 'Line graph',
  pie: 'Pie chart',
  table: 'Table',
};

export function isPercentageChart(chart: Chart): boolean {
  return chart.unit === '%';
}

/** `55%` or `1,200`. Every unit but `%` is shown once, above the chart. */
export function formatChartValue(chart: Chart, value = 0): string {
  const digits = value.toLocaleString('en-GB', { maximumFractionDigits: 10 });
  return isPercentageChart(chart) ? `${digits}%` : digits;
}

export function listValueLabels(chart: Chart): string[] {
  return chart.series.flatMap(({ values }) =>
    values.map((value) => formatChartValue(chart, value)),
  );
}

/** `Car: 2005, 55%; 2025, 36%.` */
export function describeCategory(chart: Chart, categoryIndex: number): string {
  const cells = chart.series.map(
    ({ name, values }) => `${name}, ${formatChartValue(chart, values[categoryIndex])}`,
  );
  return `${chart.categories[categoryIndex]}: ${cells.join('; ')}.`;
}

/** Lists every value and no trend, because finding the trends is the learner's task. */
export function describeChart(chart: Chart): string {
  const categoryDescriptions = chart.categories.map((_, index) => describeCategory(chart, index));
  return [`${CHART_TYPE_LABELS[chart.chartType]}.`, ...categoryDescriptions].join(' ');
}
