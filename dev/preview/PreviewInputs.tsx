import type { ReactElement, ReactNode } from 'react';

import { HighlightedTextInputContext } from '../../src/app/editor/HighlightedTextInput';
import { DateFieldContext } from '../../src/app/goal/DateField';
import { PreviewDateField } from './PreviewDateField';
import { PreviewHighlightedTextInput } from './PreviewHighlightedTextInput';

/** Hands in browser versions of the inputs that exist only on a phone. */
export function PreviewInputs({ children }: { children: ReactNode }): ReactElement {
  return (
    <HighlightedTextInputContext value={PreviewHighlightedTextInput}>
      <DateFieldContext value={PreviewDateField}>{children}</DateFieldContext>
    </HighlightedTextInputContext>
  );
}
