import type { TextStyle } from 'react-native';

import { getMarkStyle } from '../../../components/markStyle';
import { CORRECTION_TONES } from '../../../components/tones';
import { TONES, type Colors, type Tone } from '../../../constants/colors';
import { CORRECTION_TYPE_LABELS } from '../../../domain/correction';
import type { Mark } from '../../../domain/editor/marks';
import type { Diagnostic } from '../../../domain/lint/diagnostic';

interface MarkAppearance {
  label: string;
  tone: Tone;
}

const HINT_APPEARANCES: Record<Diagnostic['ruleId'], MarkAppearance> = {
  spelling: { label: 'Spelling', tone: 'danger' },
  'repeated-word': { label: 'Repeated', tone: 'info' },
  'overused-word': { label: 'Overused', tone: 'violet' },
  'long-sentence': { label: 'Too long', tone: 'warning' },
};

export function getMarkAppearance(mark: Mark): MarkAppearance {
  if (mark.kind === 'hint') return HINT_APPEARANCES[mark.ruleId];
  return { label: CORRECTION_TYPE_LABELS[mark.type], tone: CORRECTION_TONES[mark.type] };
}

/** A long sentence covers many lines, so it gets a lighter style than a word does. */
export function getSpanStyle(mark: Mark, colors: Colors, isSelected: boolean): TextStyle {
  const { tone } = getMarkAppearance(mark);
  const isSentence = mark.kind === 'hint' && mark.ruleId === 'long-sentence';
  if (!isSentence) return getMarkStyle(colors, tone, isSelected);
  return isSelected ? getMarkStyle(colors, tone) : { backgroundColor: colors[TONES[tone].tint] };
}
