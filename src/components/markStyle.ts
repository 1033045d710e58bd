import type { TextStyle } from 'react-native';

import { TONES, type Colors, type Tone } from '../constants/colors';

/** The style of a marked span of essay text. A selected mark swaps its two colours. */
export function getMarkStyle(colors: Colors, tone: Tone, isSelected = false): TextStyle {
  const { foreground, tint } = TONES[tone];
  return {
    color: colors[isSelected ? tint : foreground],
    backgroundColor: colors[isSelected ? foreground : tint],
    textDecorationLine: 'underline',
  };
}
