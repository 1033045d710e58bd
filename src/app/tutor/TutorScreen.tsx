import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { GUTTER } from '../../constants/layout';
import { isAnalysed, type AnalysedEssay } from '../../domain/essay';
import { GENERAL_THREAD_ID } from '../../domain/tutor/chatMessage';
import { listStarterQuestions } from '../../domain/tutor/suggestedQuestions';
import { useEssay } from '../../hooks/useEssay';
import type { ScreenProps } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { BalanceChip } from '../shared/BalanceChip';
import { UnavailableEssayView } from '../shared/UnavailableEssayView';
import { AttachedEssayCard } from './AttachedEssayCard';
import { Composer } from './Composer';
import { EmptyThread } from './EmptyThread';
import { MessageList } from './MessageList';
import { useChatThread } from './useChatThread';
import { useMessageSender } from './useMessageSender';

export function TutorScreen({ route }: ScreenProps<'Tutor'>): ReactElement {
  const { essayId, draftMessage } = route.params ?? {};
  const { essay, isLoading } = useEssay(essayId);
  if (essayId === undefined) return <ThreadView draftMessage={draftMessage} />;
  if (!essay || !isAnalysed(essay)) {
    return <UnavailableEssayView title="Tutor" isLoading={isLoading} />;
  }
  return <ThreadView key={essay.id} essay={essay} draftMessage={draftMessage} />;
}

interface ThreadViewProps {
  essay?: AnalysedEssay;
  draftMessage?: string;
}

function ThreadView({ essay, draftMessage }: ThreadViewProps): ReactElement {
  const navigation = useAppNavigation();
  const threadId = essay?.id ?? GENERAL_THREAD_ID;
  const messages = useChatThread(threadId);
  const sender = useMessageSender(threadId, messages);
  const unaskedQuestions = listStarterQuestions(essay?.feedback).filter(
    (question) => !messages?.some(({ text }) => text === question.message),
  );
  return (
    <Screen
      isScrollable={false}
      header={<Header title="Tutor" onBack={navigation.goBack} trailing={<BalanceChip />} />}
      footer={
        <Composer
          threadId={threadId}
          suggestedText={draftMessage}
          sender={sender}
          starterQuestions={unaskedQuestions}
        />
      }
    >
      {essay && <AttachedEssayCard essay={essay} />}
      {messages === undefined && (
        <View style={styles.loading}>
          <Skeleton cardCount={2} />
        </View>
      )}
      {messages?.length === 0 && <EmptyThread hasEssay={essay !== undefined} />}
      {messages && messages.length > 0 && <MessageList messages={messages} sender={sender} />}
      {sender.consentSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { padding: GUTTER },
});
