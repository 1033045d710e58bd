import { createCategoryAxis } from './categoryAxis';

const NARROW_BOUNDS = { left: 30, right: 248, fontSize: 11 };
const YEARS = ['1990', '2000', '2010', '2020', '2030', '2040', '2050'];

describe('createCategoryAxis', () => {
  it('fits seven years in one row', () => {
    expect(createCategoryAxis(YEARS, NARROW_BOUNDS)).toMatchObject({ labels: YEARS, rowCount: 1 });
  });

  it('uses two rows for large text', () => {
    expect(createCategoryAxis(YEARS, { ...NARROW_BOUNDS, fontSize: 20 })).toMatchObject({
      labels: YEARS,
      rowCount: 2,
    });
  });

  it('numbers categories that are wider than the axis', () => {
    expect(createCategoryAxis(['Car', 'x'.repeat(200)], NARROW_BOUNDS).labels).toEqual(['1', '2']);
  });
});
