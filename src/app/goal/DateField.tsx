import { createContext } from 'react';
export const DateFieldContext = createContext<unknown>(undefined);
