import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { findTask } from '../../content/tasks';
import type { Task } from '../../domain/practice/task';
import type { EditorSession, SessionState } from '../../state/editorSession';

export const EditorContext = createContext<EditorSession | undefined>(undefined);

export function useEditorSession(): EditorSession {
  const session = use(EditorContext);
  if (!session) throw new Error('useEditorSession was called outside EditorContext');
  return session;
}

/** Select as little as possible: a keystroke should re-render only the field that it changes. */
export function useEditorState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useEditorSession().store, selector);
}

export function useDraftTask(): Task | undefined {
  return findTask(useEditorState(({ draft }) => draft.taskId));
}

export function useIsRevision(): boolean {
  return useEditorState(({ draft }) => draft.revision !== undefined);
}
