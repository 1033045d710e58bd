import { callFunction } from '../firebase/callables';
import { getErrorReason } from '../firebase/callError';

/** Resolves once the address has a usable code, including one that was sent moments ago. */
export async function requestSignInCode(email: string): Promise<void> {
  try {
    await callFunction('requestSignInCode', { email });
  } catch (error) {
    if (getErrorReason(error) !== 'code-resend-too-soon') throw error;
  }
}
