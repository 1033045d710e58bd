import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { LIGHT_COLORS } from '../../constants/colors';

const BOWL = 'c2-7 5-10 9-10c-8 0-8 10-4 10c3 0 4-5 5-10';
const TAIL = 'c-1 6-1 10 3 10';
const STEM = 'c2-4 4-9 5-10l-2 10';
const ARCH = 'c2-6 4-10 7-10c4 0-1 10 5 10';

/** Relative SVG path data. Each letter starts and ends on the baseline, so letters join up. */
const LETTER_PATHS: Record<string, string> = {
  ' ': 'm9 0',
  a: BOWL + TAIL,
  e: 'c4 0 8-4 7-8c-1-3-5-2-5 2c0 4 3 6 7 6',
  g: `${BOWL}c-1 10-2 20-7 20c-4 0 2-8 10-10`,
  h: `c6-3 11-15 9-21c-3-3-5 8-6 21${ARCH}`,
  i: `c3 0 4-5 5-10m1-5v.1m-1 4.9${TAIL}`,
  l: 'c6 0 11-14 9-21c-2-4-6 2-6 13c0 6 2 8 6 8',
  m: `${STEM}c2-6 4-10 6-10c3 0 1 5 0 10${ARCH}`,
  n: STEM + ARCH,
  o: 'l2-3m6-7c-7 0-8 10-3 10c6 0 8-10 3-10c1 3 4 3 7 2m-2 8',
  r: 'c3-2 4-7 4-11c0 2 2 2 5 2c-2 5-2 9 3 9',
  t: 'c3 0 5-10 6-18m-5 7h10m-5-7c-2 12-3 18 3 18',
  u: `c3 0 4-5 5-10c-1 6-2 10 1 10c3 0 4-5 5-10${TAIL}`,
};

interface HandwritingProps {
  /** Only the letters in LETTER_PATHS are drawn. */
  text: string;
  x: number;
  baselineY: number;
}

/** One line of joined-up writing inside an Svg. */
export function Handwriting({ text, x, baselineY }: HandwritingProps): ReactElement {
  const letterPaths = [...text].map((letter) => LETTER_PATHS[letter]).join('');
  return (
    <Path d={`M${x} ${baselineY}${letterPaths}`} stroke={LIGHT_COLORS.info} strokeWidth={1.6} />
  );
}
