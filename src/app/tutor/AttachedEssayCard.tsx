import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getScoreTone } from '../../components/tones';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconSquare } from '../../components/ui/IconSquare';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { GUTTER } from '../../constants/layout';
import { getDisplayTitle, type AnalysedEssay } from '../../domain/essay';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Hidden while the keyboard is open, so that more messages fit. */
export function AttachedEssayCard({ essay }: { essay: AnalysedEssay }): ReactElement | null {
  const navigation = useAppNavigation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  const { overall } = essay.feedback;
  return (
    <Touchable
      onPress={() => navigation.popTo('Feedback', { essayId: essay.id })}
      style={styles.target}
    >
      <Card style={styles.card}>
        <IconSquare text={String(overall)} tone={getScoreTone(overall)} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1}>
            {getDisplayTitle(essay)}
          </Text>
          <Text variant="caption" color="textSecondary">
            The tutor can see this essay
          </Text>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginHorizontal: GUTTER, marginVertical: 4 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  texts: { flex: 1 },
});
