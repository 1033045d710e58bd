import type { SourceMaterialOf } from '../../domain/sourceMaterial';

export const SPORTS_CENTRE_TABLE: SourceMaterialOf<'chart'> = {
  kind: 'chart',
  chartType: 'table',
  title: 'Sports centre users last month, by age',
  unit: 'people',
  categories: ['Swimming', 'Football', 'Gym', 'Yoga'],
  series: [
    { name: '5–17', values: [320, 450, 60, 20] },
    { name: '18–49', values: [300, 210, 640, 180] },
    { name: '50+', values: [340, 30, 150, 260] },
  ],
};

export const COMMUTING_BAR_CHART: SourceMaterialOf<'chart'> = {
  kind: 'chart',
  chartType: 'bar',
  title: 'How people travelled to work',
  unit: '%',
  categories: ['Car', 'Bus', 'Bicycle', 'On foot'],
  series: [
    { name: '2005', values: [55, 24, 8, 13] },
    { name: '2025', values: [36, 27, 25, 12] },
  ],
};

export const LIBRARY_LINE_CHART: SourceMaterialOf<'chart'> = {
  kind: 'chart',
  chartType: 'line',
  title: 'Library loans, 2000 to 2025',
  unit: 'thousand loans',
  categories: ['2000', '2005', '2010', '2015', '2020', '2025'],
  series: [
    { name: 'Printed books', values: [80, 90, 75, 60, 35, 45] },
    { name: 'E-books', values: [0, 5, 15, 30, 55, 60] },
    { name: 'Audiobooks', values: [10, 10, 10, 15, 25, 35] },
  ],
};

export const SPENDING_PIE_CHARTS: SourceMaterialOf<'chart'> = {
  kind: 'chart',
  chartType: 'pie',
  title: 'Share of household spending',
  unit: '%',
  categories: ['Housing', 'Food', 'Transport', 'Leisure', 'Clothing', 'Other'],
  series: [
    { name: '1985', values: [22, 33, 14, 9, 12, 10] },
    { name: '2025', values: [35, 16, 15, 18, 6, 10] },
  ],
};

export const ELECTRICITY_LINE_CHART: SourceMaterialOf<'chart'> = {
  kind: 'chart',
  chartType: 'line',
  title: 'Electricity by source, with forecasts from 2030',
  unit: 'terawatt-hours',
  categories: ['1990', '2000', '2010', '2020', '2030', '2040', '2050'],
  series: [
    { name: 'Coal', values: [85, 100, 80, 45, 20, 5, 0] },
    { name: 'Gas', values: [20, 40, 60, 70, 65, 45, 30] },
    { name: 'Wind', values: [0, 5, 15, 35, 55, 80, 90] },
    { name: 'Solar', values: [0, 0, 5, 15, 40, 70, 110] },
  ],
};
