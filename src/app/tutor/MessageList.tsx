import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { GAP, GUTTER } from '../../constants/layout';
import type { ChatMessage } from '../../domain/tutor/chatMessage';
import { useOutcomeAnnouncement } from '../shared/useOutcomeAnnouncement';
import { TutorBubble, TypingBubble } from './TutorBubble';
import type { MessageSender } from './useMessageSender';
import { UserBubble } from './UserBubble';
import { useScrollToLatest } from './useScrollToLatest';

const PAGE_SIZE = 20;

interface MessageListProps {
  messages: ChatMessage[];
  sender: MessageSender;
}

export function MessageList({ messages, sender }: MessageListProps): ReactElement {
  const [hiddenCount, setHiddenCount] = useState(Math.max(0, messages.length - PAGE_SIZE));
  const latestMessage = messages.at(-1);
  const { scrollRef, handleListLayout, handleDragStart, handleLatestRowLayout } =
    useScrollToLatest(latestMessage);
  const outcome = latestMessage?.role === 'tutor' ? 'The tutor has replied' : 'No reply this time';
  useOutcomeAnnouncement(latestMessage?.isPending === true, outcome);

  return (
    <ScrollView
      ref={scrollRef}
      role="log"
      aria-label="Conversation"
      keyboardShouldPersistTaps="handled"
      onLayout={handleListLayout}
      onScrollBeginDrag={handleDragStart}
      contentContainerStyle={styles.content}
    >
      {hiddenCount > 0 && (
        <Button
          label="Show earlier messages"
          variant="text"
          isCompact
          onPress={() => setHiddenCount(Math.max(0, hiddenCount - PAGE_SIZE))}
        />
      )}
      {messages.slice(hiddenCount).map((message) => (
        <View
          key={message.id}
          onLayout={message === latestMessage ? handleLatestRowLayout : undefined}
          style={styles.row}
        >
          {message.role === 'user' ? (
            <UserBubble message={message} sender={sender} />
          ) : (
            <TutorBubble reply={message.text} />
          )}
          {message === latestMessage && message.isPending && <TypingBubble />}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: GAP },
  row: { gap: GAP },
});
