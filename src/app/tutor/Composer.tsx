import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChipButton } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { Footer } from '../../components/ui/Footer';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { MIN_TARGET_SIZE } from '../../constants/layout';
import { CHAT_COST_TENTHS, formatCredits } from '../../domain/credits';
import { formatCount } from '../../domain/formatCount';
import { MAX_CHAT_MESSAGE_LENGTH } from '../../domain/limits';
import type { StarterQuestion } from '../../domain/tutor/suggestedQuestions';
import { InsufficientCreditsNotice } from '../shared/InsufficientCreditsNotice';
import { OfflineNotice } from '../shared/OfflineNotice';
import { useChatDraft } from './useChatDraft';
import type { MessageSender } from './useMessageSender';

const COST_LABEL = formatCredits(CHAT_COST_TENTHS);
const MAX_INPUT_HEIGHT_FRACTION = 0.15;
const COUNTER_THRESHOLD = 200;

interface ComposerProps {
  threadId: string;
  suggestedText?: string;
  sender: MessageSender;
  starterQuestions: StarterQuestion[];
}

export function Composer({
  threadId,
  suggestedText,
  sender,
  starterQuestions,
}: ComposerProps): ReactElement {
  const draft = useChatDraft(threadId, suggestedText);
  const maxHeight = useWindowDimensions().height * MAX_INPUT_HEIGHT_FRACTION;
  const messageLength = draft.text.trim().length;
  const isLengthValid = messageLength > 0 && messageLength <= MAX_CHAT_MESSAGE_LENGTH;
  const areStartersVisible = sender.canSend && messageLength === 0 && starterQuestions.length > 0;
  return (
    <Footer style={areStartersVisible ? styles.footerWithStarters : styles.footer}>
      <OfflineNotice detail="Connect to ask the tutor." />
      {sender.isBalanceInsufficient && (
        <InsufficientCreditsNotice costTenths={CHAT_COST_TENTHS} purpose="send a message" />
      )}
      {areStartersVisible && (
        <ChipRow>
          {starterQuestions.map(({ label, message }) => (
            <ChipButton
              key={label}
              label={label}
              tone="primary"
              onPress={() => draft.setText(message)}
            />
          ))}
        </ChipRow>
      )}
      <LengthNotice remainingLength={MAX_CHAT_MESSAGE_LENGTH - messageLength} />
      <View style={styles.row}>
        <TextField
          label="Message"
          placeholder="Ask a question"
          multiline
          value={draft.text}
          onChangeText={draft.setText}
          containerStyle={styles.field}
          style={[styles.input, { maxHeight }]}
        />
        <View style={styles.send}>
          <Text variant="caption" color="textSecondary" align="center">
            {COST_LABEL.replace(' ', '\n')}
          </Text>
          <IconButton
            icon="send"
            label="Send"
            color="onPrimary"
            fill="primary"
            isDisabled={!sender.canSend || !isLengthValid}
            onPress={() => sender.sendMessage(draft.text, () => draft.setText(''))}
          />
        </View>
      </View>
    </Footer>
  );
}

function LengthNotice({ remainingLength }: { remainingLength: number }): ReactElement | null {
  if (remainingLength > COUNTER_THRESHOLD) return null;
  if (remainingLength >= 0) {
    return (
      <Text variant="caption" color="textSecondary">
        {`${formatCount(remainingLength, 'character')} left`}
      </Text>
    );
  }
  const limit = formatCount(MAX_CHAT_MESSAGE_LENGTH, 'character');
  const excess = (-remainingLength).toLocaleString('en-GB');
  return <Notice message={`A message can have up to ${limit}. Remove ${excess}.`} />;
}

const styles = StyleSheet.create({
  footer: { gap: 8 },
  footerWithStarters: { gap: 2, paddingTop: 2 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: { flex: 1, paddingVertical: 3 },
  input: { minHeight: MIN_TARGET_SIZE, paddingVertical: 11 },
  send: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 3 },
});
