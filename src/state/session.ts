import { create } from 'zustand';

interface SessionState {
  status: 'loading' | 'ready' | 'storage-too-new' | 'storage-failed';
  /** Undefined for a guest. */
  userId?: string;
  email?: string;
}

export const useSessionStore = create<SessionState>(() => ({ status: 'loading' }));

export function isCurrentUser(userId: string): boolean {
  return useSessionStore.getState().userId === userId;
}
