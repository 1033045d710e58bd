import union from 'lodash/union';

import { getDisplayTitle, isAnalysed, isEditable, type Essay } from '../essay';
import { MAX_TITLE_LENGTH } from '../limits';
import type { Preferences } from '../preferences';
import type { Backup } from './backupFile';

/**
 * Returns the essays to store, in order. An imported essay replaces a local draft when it is newer
 * or analysed. If that would lose text, the local draft is kept as an essay of its own.
 */
export function mergeImportedEssay(localEssay: Essay | undefined, importedEssay: Essay): Essay[] {
  const essay = cancelAnalysis(importedEssay);
  if (!localEssay) return [essay];
  const isReplacement =
    isEditable(localEssay) && (isAnalysed(essay) || essay.updatedAt > localEssay.updatedAt);
  if (!isReplacement) return [];
  return essay.body.includes(localEssay.body) ? [essay] : [copyDraft(localEssay), essay];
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
