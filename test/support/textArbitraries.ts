import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 300 };

/** Fragments that trigger each lint rule, and those that most often break offsets. */
const FRAGMENTS = [
  ' the the ',
  ' recieve ',
  '. Becuase ',
  ' money and money ',
  ' and so on'.repeat(8),
  'Dr. ',
  'doesn’t',
  'cafe\u0301',
  '🎉',
  '\r\n',
  '\n\n',
  '\u00A0',
  '\uFEFF',
  '?” ',
  '-',
  '.',
  ' ',
];

export const essayTextArbitrary = fc
  .array(
    fc.oneof(
      { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 4 },
      { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
    ),
    { size: 'medium' },
  )
  .map((fragments) => fragments.join(''));
