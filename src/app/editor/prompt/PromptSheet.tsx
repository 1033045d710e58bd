import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import type { CallableRequest } from '../../../domain/callables';
import { applyGeneratedPrompt, type GeneratedPrompt } from '../../../domain/editor/editorState';
import { formatCount } from '../../../domain/formatCount';
import { DAILY_PROMPT_LIMIT } from '../../../domain/limits';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUserId } from '../../../hooks/useUserId';
import { generatePrompt } from '../../../state/prompts';
import { formatResetTime } from '../../shared/errorMessages';
import { ErrorNotice } from '../../shared/ErrorNotice';
import { OfflineNotice } from '../../shared/OfflineNotice';
import { useEditorSession, useEditorState } from '../EditorContext';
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
  const canGenerate = isOnline && !isLimitReached;
  const generateAction = {
    isDisabled: !canGenerate,
    isLoading: generation.isRunning,
    onPress: generation.run,
  };

  function acceptPrompt(acceptedPrompt: GeneratedPrompt): void {
    updateState((state) => applyGeneratedPrompt(state, acceptedPrompt));
    onClose();
  }

  return (
    <Sheet title="Get a prompt" onClose={onClose}>
      {prompt ? (
        <PromptPreview
          prompt={prompt}
          onChangeOptions={canGenerate ? () => setPrompt(undefined) : undefined}
        />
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
      {prompt ? (
        <ButtonRow
          secondary={{ ...generateAction, label: 'Try another' }}
          primary={{ label: 'Use prompt', onPress: () => acceptPrompt(prompt) }}
        />
      ) : (
        <Button {...generateAction} label="Generate prompt" />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {quota
          ? `${formatCount(quota.remainingCount, 'free prompt')} left today`
          : `${DAILY_PROMPT_LIMIT} free prompts a day`}
      </Text>
    </Sheet>
  );
}
