import type { ReactElement } from 'react';

import type { Tone } from '../constants/colors';
import type { Excerpt } from '../domain/createExcerpt';
import { getMarkStyle } from './markStyle';
import { Text } from './ui/Text';
import { useColors } from './ui/ThemeProvider';

export function ExcerptText({ excerpt, tone }: { excerpt: Excerpt; tone: Tone }): ReactElement {
  const colors = useColors();
  return (
    <Text variant="essay">
      {excerpt.before}
      <Text variant="essay" style={getMarkStyle(colors, tone)}>
        {excerpt.marked}
      </Text>
      {excerpt.after}
    </Text>
  );
}
