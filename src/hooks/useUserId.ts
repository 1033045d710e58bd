import { createContext, use } from 'react';

/** Holds one account's id for as long as that account's screens are mounted. */
export const UserIdContext = createContext<string | undefined>(undefined);

export function useUserId(): string {
  const userId = use(UserIdContext);
  if (!userId) throw new Error('useUserId was called on a screen that a guest can open');
  return userId;
}
