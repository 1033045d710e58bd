import { estimateBand, formatBand, listBandThresholds } from './bands';

describe('estimateBand', () => {
  it.each([
    ['ielts_t2', ['1.0', '4.0', '5.5', '7.0', '8.5', '9.0']],
    ['toefl_ind', ['0', '13', '17', '24', '29', '30']],
    ['toefl_email', ['1.0', '3.0', '4.0', '5.0', '6.0', '6.0']],
    ['pte', ['10', '43', '59', '76', '85', '90']],
    ['cambridge', ['80', '140', '160', '180', '200', '230']],
    ['duolingo', ['10', '60', '100', '130', '155', '160']],
  ])('maps the start of each CEFR level for %s', (mode, expectedBands) => {
    const bands = [0, 42, 59, 75, 92, 100].map((overall) => estimateBand(mode, overall));

    expect(bands).toEqual(expectedBands);
  });

  it.each([
    ['ielts_t1', '6.5'],
    ['toefl_int', '23'],
    ['toefl_discussion', '4.5'],
    ['pte', '74'],
    ['cambridge', '178'],
    ['duolingo', '125'],
  ])('keeps an overall of 74 below C1 for %s', (mode, expectedBand) => {
    expect(estimateBand(mode, 74)).toBe(expectedBand);
  });

  it.each([
    ['gre', ['0.0', '3.0', '6.0']],
    ['sat', ['2', '5', '8']],
  ])('scales %s linearly', (mode, expectedBands) => {
    expect([0, 50, 100].map((overall) => estimateBand(mode, overall))).toEqual(expectedBands);
  });

  it.each(['general', 'academic', 'college'])('returns undefined for %s', (mode) => {
    expect(estimateBand(mode, 72)).toBeUndefined();
  });
});

describe('listBandThresholds', () => {
  it('gives the lowest overall that earns a band', () => {
    expect(listBandThresholds('ielts_t2')).toContainEqual({ band: '7.0', minOverall: 75 });
  });

  it('is empty for a mode with no scale', () => {
    expect(listBandThresholds('general')).toEqual([]);
  });
});

describe('formatBand', () => {
  it.each([
    ['ielts_t2', '6.5', 'Band 6.5'],
    ['pte', '65', 'Score 65'],
  ])('uses the noun of %s', (mode, band, expectedText) => {
    expect(formatBand(mode, band)).toBe(expectedText);
  });
});
