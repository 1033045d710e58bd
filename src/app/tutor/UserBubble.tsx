import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionalText } from '../../components/DirectionalText';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { CARD_PADDING, GAP, RADII } from '../../constants/layout';
import type { ChatMessage } from '../../domain/tutor/chatMessage';
import { describeCharge } from '../shared/describeCharge';
import { REASON_MESSAGES } from '../shared/errorMessages';
import type { MessageSender } from './useMessageSender';

interface UserBubbleProps {
  message: ChatMessage;
  sender: MessageSender;
}

export function UserBubble({ message, sender }: UserBubbleProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.column}>
      <View style={[styles.bubble, { backgroundColor: colors.primary }]}>
        <DirectionalText selectable text={message.text} color="onPrimary" />
      </View>
      {message.failureReason && (
        <>
          <Text variant="caption" color="danger" align="right">
            {`${REASON_MESSAGES[message.failureReason]} ${describeCharge(message.failureReason)}.`}
          </Text>
          <Button
            label="Send again"
            icon="refresh-cw"
            variant="secondary"
            isCompact
            isDisabled={!sender.canSend}
            onPress={() => sender.resendMessage(message)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: 8, marginLeft: 48 },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: GAP,
    borderRadius: RADII.card,
    borderBottomRightRadius: 6,
  },
});
