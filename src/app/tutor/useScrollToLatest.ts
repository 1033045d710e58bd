import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import type { ChatMessage } from '../../domain/tutor/chatMessage';

/** Leaves the end of the question in view above its reply. */
const REPLY_TOP_MARGIN = 70;

interface LatestMessageScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** The keyboard, the offline notice and a growing draft all resize the list. */
  handleListLayout: () => void;
  handleDragStart: () => void;
  handleLatestRowLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps the end of a question, or the start of a reply, in view until the user scrolls. */
export function useScrollToLatest(latestMessage: ChatMessage | undefined): LatestMessageScroll {
  const scrollRef = useRef<ScrollView>(null);
  const latestRowRef = useRef<{ id?: string; y: number; height: number }>({ y: 0, height: 0 });
  const hasUserScrolledRef = useRef(false);

  function scrollToLatest(): void {
    hasUserScrolledRef.current = false;
    // A layout event comes before the native view has its new size, which would clamp the scroll.
    requestAnimationFrame(() => {
      const y = latestRowRef.current.y - REPLY_TOP_MARGIN;
      if (latestMessage?.role === 'tutor') scrollRef.current?.scrollTo({ y, animated: false });
      else scrollRef.current?.scrollToEnd({ animated: false });
    });
  }

  function handleListLayout(): void {
    if (!hasUserScrolledRef.current) scrollToLatest();
  }

  function handleDragStart(): void {
    hasUserScrolledRef.current = true;
  }

  function handleLatestRowLayout(event: LayoutChangeEvent): void {
    const { y, height } = event.nativeEvent.layout;
    const previousRow = latestRowRef.current;
    latestRowRef.current = { id: latestMessage?.id, y, height };
    // A row that only moved was pushed down by earlier messages, which the user has just requested.
    if (previousRow.id !== latestMessage?.id || Math.abs(previousRow.height - height) > 1)
      scrollToLatest();
  }

  return { scrollRef, handleListLayout, handleDragStart, handleLatestRowLayout };
}
