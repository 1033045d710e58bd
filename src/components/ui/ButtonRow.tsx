import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../constants/layout';
import { Button } from './Button';

type Action = Omit<ComponentProps<typeof Button>, 'style'>;

interface ButtonRowProps {
  secondary: Action;
  primary: Action;
}

/** Two buttons side by side, or one above the other when their labels do not fit. */
export function ButtonRow({ secondary, primary }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button variant="secondary" {...secondary} style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, rowGap: 8 },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 5 },
});
