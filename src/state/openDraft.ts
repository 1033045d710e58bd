import { randomUUID } from 'expo-crypto';

import { findTask } from '../content/tasks';
import { createDraft, createRevision, createTaskDraft } from '../domain/editor/drafts';
import { createTimer } from '../domain/editor/timer';
import { isAnalysed, isEditable, type Essay } from '../domain/essay';
import { loadEssay, useEssayStore } from './essays';
import { selectDefaultMode, useProfileStore } from './profile';

interface DraftRequest {
  essayId?: string;
  parentEssayId?: string;
  taskId?: string;
  isTimed?: boolean;
}

/** Loads or creates the essay to edit, and stores nothing. Undefined if the essay is missing. */
export async function openDraft(
  userId: string,
  { essayId, parentEssayId, taskId, isTimed }: DraftRequest,
): Promise<Essay | undefined> {
  if (essayId) return loadEssay(userId, essayId);
  if (parentEssayId) return openRevision(userId, parentEssayId);

  const now = Date.now();
  const task = findTask(taskId);
  if (!task) return createDraft(randomUUID(), selectDefaultMode(useProfileStore.getState()), now);
  return {
    ...createTaskDraft(randomUUID(), task, now),
    timer: isTimed ? createTimer(task.minutes, now) : undefined,
  };
}

async function openRevision(userId: string, parentEssayId: string): Promise<Essay | undefined> {
  const parent = await loadEssay(userId, parentEssayId);
  if (!parent || !isAnalysed(parent)) return parent;

  const chain = useEssayStore
    .getState()
    .summaries.filter(({ chainId }) => chainId === parent.chainId);
  const drafts = await Promise.all(chain.filter(isEditable).map(({ id }) => loadEssay(userId, id)));
  const nextVersion = Math.max(parent.version, ...chain.map(({ version }) => version)) + 1;
  return (
    drafts.find((draft) => draft?.parentEssayId === parent.id) ??
    createRevision(randomUUID(), parent, nextVersion, Date.now())
  );
}
