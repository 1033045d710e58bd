import type { ReactElement } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { PuzzleSentence } from '../../domain/puzzle/puzzle';
import { playLightHaptic } from '../../services/haptics';
import { SentenceCard } from './SentenceCard';

/** A touch that moves sooner scrolls the list. */
const DRAG_ACTIVATION_DELAY_MS = 120;

interface SentenceListProps {
  order: PuzzleSentence[];
  scrollRef: AnimatedRef<ScrollView>;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function SentenceList({ order, scrollRef, onMove }: SentenceListProps): ReactElement {
  function moveWithButton(fromIndex: number, toIndex: number): void {
    onMove(fromIndex, toIndex);
    playLightHaptic();
    AccessibilityInfo.announceForAccessibility(
      `Moved to position ${toIndex + 1} of ${order.length}`,
    );
  }

  return (
    <Sortable.Grid
      data={order}
      keyExtractor={(sentence) => sentence.text}
      renderItem={({ item, index }) => (
        <SentenceCard
          text={item.text}
          index={index}
          isLast={index === order.length - 1}
          onMove={(toIndex) => moveWithButton(index, toIndex)}
        />
      )}
      rowGap={10}
      customHandle
      scrollableRef={scrollRef}
      autoScrollMaxVelocity={500}
      dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
      overDrag="vertical"
      enableActiveItemSnap={false}
      activeItemScale={1.03}
      activeItemShadowOpacity={0.12}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      onDragStart={playLightHaptic}
      onOrderChange={playLightHaptic}
      onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
    />
  );
}
