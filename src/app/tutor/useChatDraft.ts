import { useEffect, useState } from 'react';

import { useUserId } from '../../hooks/useUserId';
import { loadChatDraft, saveChatDraft } from '../../state/chatDrafts';
import { runInBackground } from '../../state/runInBackground';

interface ChatDraft {
  text: string;
  setText: (text: string) => void;
}

/**
 * The unsent text of a thread, stored on every change. `suggestedText` follows any stored text, and
 * is itself stored only once the user edits the draft.
 */
export function useChatDraft(threadId: string, suggestedText = ''): ChatDraft {
  const userId = useUserId();
  const [text, setText] = useState(suggestedText);

  useEffect(() => {
    async function restoreDraft(): Promise<void> {
      const storedText = await loadChatDraft(userId, threadId);
      setText((currentText) =>
        storedText.includes(currentText) ? storedText : `${storedText}\n${currentText}`.trimStart(),
      );
    }
    runInBackground(restoreDraft());
  }, [userId, threadId]);

  return {
    text,
    setText(nextText) {
      setText(nextText);
      runInBackground(saveChatDraft(userId, threadId, nextText));
    },
  };
}
