import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { isUntouched } from '../domain/editor/drafts';
import { createEditorState, type EditorState } from '../domain/editor/editorState';
import { getActiveTimer, stopTimer } from '../domain/editor/timer';
import { isEditable, type Essay } from '../domain/essay';
import { countWords } from '../domain/text/countWords';
import { startAnalysis } from './analysis';
import { removeEssayRecord, saveDraft, updateEssay, useEssayStore } from './essays';

export interface SessionState extends EditorState {
  /** The `draft` that the latest successful save handled. Any other `draft` has unsaved changes. */
  savedDraft?: Essay;
  isStored: boolean;
  hasSaveFailed: boolean;
}

/** One open draft. Each Editor screen has its own. */
export interface EditorSession {
  store: StoreApi<SessionState>;
  updateState: (update: (state: EditorState) => EditorState) => void;
  /** Stores unsaved changes. An untouched draft is stored only while it has a timer. */
  saveChanges: () => Promise<void>;
  /** Stores unsaved changes, and keeps no untouched draft. */
  closeDraft: () => Promise<void>;
  submitDraft: () => Promise<void>;
}

export function createEditorSession(userId: string, essay: Essay): EditorSession {
  // Edits only adjust `wordCount`, so it must start exact, even in an imported record.
  const initialDraft = { ...essay, wordCount: countWords(essay.body) };
  const isStored = isStoredDraft(essay.id);
  const template = isStored ? undefined : initialDraft;
  const store = createStore<SessionState>(() => ({
    ...createEditorState(initialDraft),
    savedDraft: template?.timer ? undefined : initialDraft,
    isStored,
    hasSaveFailed: false,
  }));
  const saveMutex = new Mutex();

  async function writeDraft(draft: Essay, shouldKeep: boolean): Promise<void> {
    try {
      if (shouldKeep) {
        await saveDraft(userId, {
          ...draft,
          status: 'draft',
          failureReason: undefined,
          updatedAt: Date.now(),
        });
      } else if (isStoredDraft(draft.id)) {
        await removeEssayRecord(userId, draft.id);
      }
      store.setState({ savedDraft: draft, isStored: shouldKeep, hasSaveFailed: false });
    } catch (error) {
      store.setState({ hasSaveFailed: true });
      throw error;
    }
  }

  function saveChanges(): Promise<void> {
    return saveMutex.runExclusive(async () => {
      const { draft, savedDraft } = store.getState();
      if (draft === savedDraft) return;
      await writeDraft(draft, draft.timer !== undefined || !isUntouched(draft, template));
    });
  }

  function closeDraft(): Promise<void> {
    const { draft } = store.getState();
    return isUntouched(draft, template)
      ? saveMutex.runExclusive(() => writeDraft(draft, false))
      : saveChanges();
  }

  async function submitDraft(): Promise<void> {
    await saveChanges();
    const timer = getActiveTimer(store.getState().draft);
    if (timer) {
      await updateEssay(userId, essay.id, ({ updatedAt }) => ({
        timer: stopTimer(timer, updatedAt, Date.now()),
      }));
    }
    await startAnalysis(userId, essay.id);
  }

  return { store, updateState: store.setState, saveChanges, closeDraft, submitDraft };
}

export function hasUnsavedChanges({ draft, savedDraft }: SessionState): boolean {
  return draft !== savedDraft;
}

function isStoredDraft(essayId: string): boolean {
  const { summaries } = useEssayStore.getState();
  return summaries.some((summary) => summary.id === essayId && isEditable(summary));
}
