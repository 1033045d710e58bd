import { format } from 'date-fns/format';
import omit from 'lodash/omit';

import {
  BACKUP_HEADER,
  checkBackupSize,
  parseBackup,
  type Backup,
} from '../domain/backup/backupFile';
import { cancelPendingMessage, mergePreferences } from '../domain/backup/mergeBackup';
import { getServices } from '../services/services';
import { storedChatMessages } from '../storage/chatRecords';
import { pairWithIds } from '../storage/defineCollection';
import { readAllEssays } from '../storage/essayRecords';
import { getUserScope } from '../storage/keys';
import { readAllMistakeCards } from '../storage/mistakeRecords';
import { storedPuzzleResults, storedTaskAttempts } from '../storage/practiceRecords';
import { storedVocabularyContributions } from '../storage/vocabularyRecords';
import { importChatMessages } from './chatThreads';
import { importEssays } from './essays';
import { loadUserData } from './loadUserData';
import { importMistakeCards } from './mistakes';
import { updatePreferences, usePreferencesStore } from './preferences';
import { importVocabularyContributions } from './vocabulary';

export interface ImportSummary {
  essayCount: number;
  changedEssayCount: number;
}

export async function exportBackup(userId: string): Promise<void> {
  const scope = getUserScope(userId);
  const backup: Backup = {
    ...BACKUP_HEADER,
    exportedAt: Date.now(),
    preferences: omit(usePreferencesStore.getState(), 'hasAiConsent'),
    essays: await readAllEssays(scope),
    chatMessages: await storedChatMessages.readAll(scope),
    taskAttempts: await storedTaskAttempts.readAll(scope),
    puzzleResults: await storedPuzzleResults.readAll(scope),
    vocabularyContributions: await storedVocabularyContributions.readAll(scope),
    mistakeCards: await readAllMistakeCards(scope),
  };
  const fileName = `greenpen-backup-${format(backup.exportedAt, 'yyyy-MM-dd')}.json`;
  await getServices().fileTransfer.shareJsonFile(fileName, JSON.stringify(backup));
}

/** Resolves with undefined when the user picks no file. An interrupted import can be repeated. */
export async function importBackup(userId: string): Promise<ImportSummary | undefined> {
  const file = await getServices().fileTransfer.pickFile();
  if (!file) return undefined;
  checkBackupSize(file.sizeBytes);
  const backup = parseBackup(await file.readText());
  return mergeBackup(userId, backup).finally(() => loadUserData(userId));
}

async function mergeBackup(userId: string, backup: Backup): Promise<ImportSummary> {
  const scope = getUserScope(userId);
  const changedEssayCount = await importEssays(userId, backup.essays);
  await importChatMessages(userId, backup.chatMessages.map(cancelPendingMessage));
  await storedTaskAttempts.writeMany(scope, pairWithIds(backup.taskAttempts));
  await storedPuzzleResults.writeMany(scope, pairWithIds(backup.puzzleResults));
  await importVocabularyContributions(userId, backup.vocabularyContributions);
  await importMistakeCards(userId, backup.mistakeCards);
  await updatePreferences(
    userId,
    mergePreferences(usePreferencesStore.getState(), backup.preferences),
  );
  return { essayCount: backup.essays.length, changedEssayCount };
}
