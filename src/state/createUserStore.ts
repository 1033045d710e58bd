import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { isCurrentUser, useSessionStore } from './session';

type StateUpdate<State> = Partial<State> | ((state: State) => Partial<State>);

type UserStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Ignored unless `userId` is signed in, so a late reply never reaches another account. */
  setStateFor: (userId: string, update: StateUpdate<State>) => void;
};

/** A store of one account's data. It returns to `initialState` whenever the account changes. */
export function createUserStore<State extends object>(initialState: State): UserStore<State> {
  const store = create<State>(() => initialState);
  useSessionStore.subscribe((session, previousSession) => {
    if (session.userId !== previousSession.userId) store.setState(initialState, true);
  });
  const setStateFor = (userId: string, update: StateUpdate<State>): void => {
    if (isCurrentUser(userId)) store.setState(update);
  };
  return Object.assign(store, { setStateFor });
}
