import union from 'lodash/union';

import { getDisplayTitle, isAnalysed, isEditable, type Essay } from '../essay';
import { MAX_TITLE_LENGTH } from '../limits';
import type { Preferences } from '../preferences';
import type { ChatMessage } from '../tutor/chatMessage';
import type { Backup } from './backupFile';

/** The essays to store. Both are absent when the local essay wins. */
interface EssayMerge {
  essay?: Essay;
  /** The local draft as an essay of its own, when `essay` replaces it and lacks some of its text. */
  draftCopy?: Essay;
}

/** An imported essay replaces a local draft when it is newer or analysed. */
export function mergeImportedEssay(
  localEssay: Essay | undefined,
  importedEssay: Essay,
): EssayMerge {
  const essay = cancelAnalysis(importedEssay);
  if (!localEssay) return { essay };
  const isReplacement =
    isEditable(localEssay) && (isAnalysed(essay) || essay.updatedAt > localEssay.updatedAt);
  if (!isReplacement) return {};
  return essay.body.includes(localEssay.body)
    ? { essay }
    : { essay, draftCopy: copyDraft(localEssay) };
}

/** The app resends the request of an `analysing` essay, which could charge the importing account. */
function cancelAnalysis(essay: Essay): Essay {
  if (isAnalysed(essay)) return essay;
  return {
    ...essay,
    status: essay.status === 'failed' ? 'failed' : 'draft',
    pendingRequestId: undefined,
  };
}

function copyDraft(draft: Essay): Essay {
  const id = `${draft.id}-${draft.updatedAt}`;
  const title = `${getDisplayTitle(draft)} (this phone)`;
  return {
    ...draft,
    id,
    chainId: id,
    version: 1,
    parentEssayId: undefined,
    title: title.length <= MAX_TITLE_LENGTH ? title : draft.title,
  };
}

/** The app resends a pending message, which could charge the importing account. */
export function cancelPendingMessage(message: ChatMessage): ChatMessage {
  return message.isPending
    ? { ...message, isPending: undefined, failureReason: 'unexpected' }
    : message;
}

/** A choice that differs from the default wins, and the local one wins a tie. */
export function mergePreferences(local: Preferences, imported: Backup['preferences']): Preferences {
  return {
    hasAiConsent: local.hasAiConsent,
    areHintsEnabled: local.areHintsEnabled && imported.areHintsEnabled,
    personalWords: union(local.personalWords, imported.personalWords),
    explanationLanguage: local.explanationLanguage ?? imported.explanationLanguage,
    goal: local.goal ?? imported.goal,
    hasDismissedGoalOffer: local.hasDismissedGoalOffer || imported.hasDismissedGoalOffer,
  };
}
