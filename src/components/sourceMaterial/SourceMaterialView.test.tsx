import { renderAsync, screen, userEvent } from '@testing-library/react-native';

import { SourceMaterialView } from './SourceMaterialView';

const CHART = {
  kind: 'chart',
  title: 'Travel to work',
  unit: '%',
  categories: ['Car', 'Bus'],
  series: [
    { name: '2005', values: [70, 30] },
    { name: '2025', values: [45.5, 54.5] },
  ],
};

function renderMaterial(material) {
  return renderAsync(<SourceMaterialView material={material} />);
}

describe('a chart', () => {
  it.each([
    ['bar', 'Bar chart.'],
    ['line', 'Line graph.'],
    ['pie', 'Pie chart.'],
  ])('of type %s gives a screen reader every value', async (chartType, expectedPrefix) => {
    await renderMaterial({ ...CHART, chartType });

    expect(screen.getByRole('img')).toHaveAccessibleName(
      `${expectedPrefix} Car: 2005, 70%; 2025, 45.5%. Bus: 2005, 30%; 2025, 54.5%.`,
    );
  });

  it.each(['bar', 'line', 'pie', 'table'])(
    'of type %s shows a long category in full',
    async (chartType) => {
      await renderMaterial({
        ...CHART,
        chartType,
        categories: ['Car', 'Bus, tram, underground or suburban railway'],
      });

      expect(screen.getByText(/Bus, tram, underground or suburban railway/)).toBeOnTheScreen();
    },
  );

  it.each(['bar', 'line', 'pie'])(
    'of type %s has valid coordinates when every value is 0',
    async (chartType) => {
      await renderMaterial({ ...CHART, chartType, series: [{ name: '2005', values: [0, 0] }] });

      expect(JSON.stringify(screen.toJSON())).not.toContain('NaN');
    },
  );

  it('names a unit other than per cent', async () => {
    await renderMaterial({ ...CHART, chartType: 'bar', unit: 'million journeys' });

    expect(screen.getByText('Unit: million journeys')).toBeOnTheScreen();
  });

  it('reads a table row with its column names', async () => {
    await renderMaterial({ ...CHART, chartType: 'table' });

    expect(screen.getByLabelText('Car: 2005, 70%; 2025, 45.5%.')).toBeOnTheScreen();
  });

  it('shows the exact figures of a line graph on request', async () => {
    await renderMaterial({ ...CHART, chartType: 'line' });
    await userEvent.press(screen.getByRole('button', { name: 'Show figures' }));

    expect(screen.getByText('45.5%')).toBeOnTheScreen();
  });
});

describe('a text', () => {
  it('splits a passage with CRLF line ends into paragraphs', async () => {
    await renderMaterial({ kind: 'passage', title: 'Benches', text: 'First.\r\n\r\nSecond.' });

    expect(screen.getByText('Second.')).toBeOnTheScreen();
  });

  it('names the author of a post', async () => {
    const posts = [
      { author: 'Professor Adler', text: 'Alone or together?' },
      { author: 'Lina', text: 'Together.' },
    ];
    await renderMaterial({ kind: 'discussion', title: 'Study', posts });

    expect(screen.getByText('Lina')).toBeOnTheScreen();
  });

  it('lists the points of notes', async () => {
    await renderMaterial({
      kind: 'notes',
      title: 'Email',
      situation: 'You were ill.',
      points: ['Apologise.', 'Ask for help.'],
    });

    expect(screen.getByText('Ask for help.')).toBeOnTheScreen();
  });
});
