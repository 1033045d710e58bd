import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { Touchable } from '../../components/ui/Touchable';
import { CARD_PADDING } from '../../constants/layout';
import { getDisplayTitle } from '../../domain/essay';
import type { EssaySummary } from '../../domain/essaySummary';
import { EssayRow } from './EssayRow';
import { useOpenEssay } from './useOpenEssay';

interface DeletableEssayRowProps {
  summary: EssaySummary;
  now: number;
  isEarlierVersion: boolean;
  /** Shows a delete button in place of the swipe. */
  isEditing: boolean;
  onDelete: (summary: EssaySummary) => void;
}

export function DeletableEssayRow({ onDelete, ...row }: DeletableEssayRowProps): ReactElement {
  const { summary, isEditing } = row;
  const colors = useColors();
  const openEssay = useOpenEssay();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  const deleteLabel = `Delete ${getDisplayTitle(summary)}`;

  // The list recycles rows, so a swiped row must not stay open for the next essay.
  useEffect(() => {
    if (isSwipedRef.current) swipeableRef.current?.reset();
    isSwipedRef.current = false;
  }, [summary.id, isEditing]);

  function openUnlessSwiped(): void {
    if (!isSwipedRef.current) openEssay(summary);
  }

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDelete(summary);
  }

  const renderDeleteAction = (): ReactElement => (
    <Touchable
      aria-label={deleteLabel}
      onPress={requestDeletion}
      style={[styles.action, { backgroundColor: colors.danger }]}
    >
      <Icon name="trash-2" color="surface" />
      <Text variant="chip" color="surface">
        Delete
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={isEditing ? undefined : renderDeleteAction}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableWillClose={() => (isSwipedRef.current = false)}
    >
      <View
        style={[
          styles.row,
          row.isEarlierVersion && styles.indented,
          { backgroundColor: colors.surface },
        ]}
      >
        {isEditing && (
          <IconButton
            icon="trash-2"
            label={deleteLabel}
            color="danger"
            onPress={requestDeletion}
            style={styles.button}
          />
        )}
        <View style={styles.essay}>
          <EssayRow {...row} onPress={openUnlessSwiped} />
        </View>
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: CARD_PADDING },
  indented: { paddingLeft: 2 * CARD_PADDING },
  essay: { flex: 1 },
  button: { marginLeft: -10, marginRight: 4 },
  action: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
  },
});
