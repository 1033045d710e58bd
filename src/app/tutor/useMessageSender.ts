import type { ReactElement } from 'react';

import { CHAT_COST_TENTHS } from '../../domain/credits';
import type { ChatMessage } from '../../domain/tutor/chatMessage';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsBalanceInsufficient } from '../../hooks/useIsBalanceInsufficient';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserId } from '../../hooks/useUserId';
import { sendChatMessage } from '../../state/chat';
import { useConsentGate } from '../shared/useConsentGate';

export interface MessageSender {
  /** False while offline, while the balance is insufficient, and while a reply is pending. */
  canSend: boolean;
  isBalanceInsufficient: boolean;
  /** After a failed write, which the storage banner reports, `onStored` is not called. */
  sendMessage: (text: string, onStored: () => void) => void;
  resendMessage: (message: ChatMessage) => void;
  consentSheet: ReactElement | undefined;
}

export function useMessageSender(
  threadId: string,
  messages: ChatMessage[] | undefined,
): MessageSender {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const isBalanceInsufficient = useIsBalanceInsufficient(CHAT_COST_TENTHS);
  const { runWithConsent, consentSheet } = useConsentGate();

  const send = useAsyncAction((text: string, onStored: () => void) =>
    sendChatMessage(userId, threadId, text).then(onStored),
  );
  const resend = useAsyncAction(({ id, text }: ChatMessage) =>
    sendChatMessage(userId, threadId, text, id),
  );

  const isIdle = messages !== undefined && !messages.some((message) => message.isPending);
  return {
    canSend: isOnline && isIdle && !isBalanceInsufficient,
    isBalanceInsufficient,
    sendMessage: (text, onStored) => runWithConsent(() => send.run(text, onStored)),
    resendMessage: (message) => runWithConsent(() => resend.run(message)),
    consentSheet,
  };
}
