import capitalize from 'lodash/capitalize';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ChipButton } from '../../components/ui/Chip';
import { Notice } from '../../components/ui/Notice';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import type { CallableRequest } from '../../domain/callables';
import { applyGeneratedPrompt, type GeneratedPrompt } from '../../domain/editor/editorState';
import { EXAM_FORMATS } from '../../domain/examModes';
import { formatCount } from '../../domain/formatCount';
import { DAILY_PROMPT_LIMIT } from '../../domain/limits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserId } from '../../hooks/useUserId';
import { generatePrompt } from '../../state/prompts';
import { formatResetTime } from '../shared/errorMessages';
import { ErrorNotice } from '../shared/ErrorNotice';
import { OfflineNotice } from '../shared/OfflineNotice';
import { useEditorSession, useEditorState } from './EditorContext';
import { PromptOptions } from './PromptOptions';
import { PromptPreview } from './PromptPreview';
import { usePromptQuota } from './usePromptQuota';

export function PromptSheet({ onClose }: { onClose: () => void }): ReactElement {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const quota = usePromptQuota();
  const { updateState } = useEditorSession();
  const mode = useEditorState(({ draft }) => draft.mode);
  const [request, setRequest] = useState<CallableRequest<'generatePrompt'>>({
    mode,
    topicArea: 'education',
  });
  const [prompt, setPrompt] = useState<GeneratedPrompt>();
  const generation = useAsyncAction(async () => setPrompt(await generatePrompt(userId, request)));
  const isLimitReached = quota?.remainingCount === 0;

  function acceptPrompt(acceptedPrompt: GeneratedPrompt): void {
    updateState((state) => applyGeneratedPrompt(state, acceptedPrompt));
    onClose();
  }

  return (
    <Sheet title="Get a prompt" onClose={onClose}>
      {prompt ? (
        <>
          <View style={styles.row}>
            <ChipButton
              label={`${EXAM_FORMATS[prompt.mode].label} · ${capitalize(request.topicArea)}`}
              accessibilityLabel="Change mode or topic"
              tone="primary"
              trailingIcon="chevron-down"
              onPress={() => setPrompt(undefined)}
            />
          </View>
          <PromptPreview prompt={prompt} />
        </>
      ) : (
        <PromptOptions request={request} onChange={setRequest} />
      )}
      <OfflineNotice detail="Connect to get a prompt." />
      {isLimitReached && (
        <Notice
          tone="warning"
          icon="clock"
          message={`You have reached today's limit of ${DAILY_PROMPT_LIMIT} prompts. Get more ${formatResetTime(quota.resetsAt)}.`}
        />
      )}
      {isOnline && !isLimitReached && <ErrorNotice error={generation.error} />}
      <View style={styles.row}>
        <Button
          label={prompt ? 'Try another' : 'Generate prompt'}
          variant={prompt ? 'secondary' : 'primary'}
          isDisabled={!isOnline || isLimitReached}
          isLoading={generation.isRunning}
          onPress={generation.run}
          style={styles.action}
        />
        {prompt && (
          <Button label="Use prompt" onPress={() => acceptPrompt(prompt)} style={styles.action} />
        )}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {quota
          ? `${formatCount(quota.remainingCount, 'free prompt')} left today`
          : `${DAILY_PROMPT_LIMIT} free prompts a day`}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
