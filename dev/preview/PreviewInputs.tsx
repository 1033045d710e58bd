import type { ReactElement, ReactNode } from 'react';

import { AppleSignInButtonContext } from '../../src/app/account/AppleSignInButton';
import { HighlightedTextInputContext } from '../../src/app/editor/HighlightedTextInput';
import { DateFieldContext } from '../../src/app/goal/DateField';
import { PreviewAppleButton } from '../socialAuth/PreviewAppleButton';
import { PreviewDateField } from './PreviewDateField';
import { PreviewHighlightedTextInput } from './PreviewHighlightedTextInput';

/** Hands in browser versions of the inputs that exist only on a phone. */
export function PreviewInputs({ children }: { children: ReactNode }): ReactElement {
  return (
    <HighlightedTextInputContext value={PreviewHighlightedTextInput}>
      <DateFieldContext value={PreviewDateField}>
        <AppleSignInButtonContext value={{ Button: PreviewAppleButton }}>
          {children}
        </AppleSignInButtonContext>
      </DateFieldContext>
    </HighlightedTextInputContext>
  );
}
