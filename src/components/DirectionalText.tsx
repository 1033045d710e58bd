import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  addDirectionMarks,
  detectTextDirection,
  RIGHT_TO_LEFT_MARK,
  type TextDirection,
} from '../domain/text/detectTextDirection';
import { Text } from './ui/Text';

interface DirectionalTextProps extends ComponentProps<typeof Text> {
  /** The content, unless `children` give a styled form of it. */
  text: string;
  /** Detected from `text` by default. */
  direction?: TextDirection;
}

/** For text that can be in the learner's own language, such as an explanation or a tutor reply. */
export function DirectionalText({
  text,
  direction = detectTextDirection(text),
  children,
  style,
  ...props
}: DirectionalTextProps): ReactElement {
  if (direction === 'ltr') {
    return (
      <Text {...props} style={style}>
        {children ?? text}
      </Text>
    );
  }
  // Android ignores `writingDirection` and follows the first strong character of each line.
  return (
    <Text {...props} style={[style, styles.rightToLeft]}>
      {RIGHT_TO_LEFT_MARK}
      {children ?? addDirectionMarks(text)}
    </Text>
  );
}

const styles = StyleSheet.create({
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
