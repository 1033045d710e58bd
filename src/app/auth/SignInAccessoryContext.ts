import { createContext, type ReactNode } from 'react';

/** Extra ways to sign in that an entry point adds below the standard ones. */
export const SignInAccessoryContext = createContext<ReactNode>(null);
