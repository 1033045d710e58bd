import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { LIGHT_COLORS } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { SIGN_IN_CODE_LENGTH } from '../../domain/limits';
import { extractSignInCode } from '../../domain/signInCode';

interface CodeInputProps {
  code: string;
  onChangeCode: (code: string) => void;
}

/** One invisible input covers the boxes, so paste and one-time-code autofill fill all of them. */
export function CodeInput({ code, onChangeCode }: CodeInputProps): ReactElement {
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {range(SIGN_IN_CODE_LENGTH).map((index) => (
          <View key={index} style={[styles.box, index === code.length && styles.activeBox]}>
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        // A tap would otherwise move the invisible caret in between the digits.
        selection={{ start: code.length, end: code.length }}
        onChangeText={(text) => onChangeCode(extractSignInCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.iconSquare,
    backgroundColor: LIGHT_COLORS.surface,
  },
  activeBox: { boxShadow: `0 0 0 3px ${LIGHT_COLORS.gradientOutline}` },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: LIGHT_COLORS.transparent },
});
