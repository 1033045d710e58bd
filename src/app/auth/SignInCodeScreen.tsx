import { useState, type ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_RESEND_SECONDS } from '../../domain/limits';
import { signInWithEmailCode } from '../../firebase/auth';
import { getErrorReason } from '../../firebase/callError';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { requestSignInCode } from '../../state/signIn';
import type { ScreenProps } from '../navigation/routes';
import { ErrorNotice } from '../shared/ErrorNotice';
import { CodeInput } from './CodeInput';
import { Greeting } from './Greeting';
import { SignedOutScreen } from './SignedOutScreen';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const [hasResent, setHasResent] = useState(false);
  const resendSeconds = useSecondsUntil(sentAt + SIGN_IN_RESEND_SECONDS * 1000);

  const verification = useAsyncAction(async (typedCode: string) => {
    try {
      await signInWithEmailCode(email, typedCode);
    } catch (error) {
      // Full boxes accept no typing, paste or autofill.
      if (getErrorReason(error) === 'code-incorrect') setCode('');
      throw error;
    }
  });
  const resend = useAsyncAction(async () => {
    verification.clearError();
    await requestSignInCode(email);
    setSentAt(Date.now());
    setHasResent(true);
    setCode('');
  });

  function changeCode(typedCode: string): void {
    if (typedCode === code) return;
    setCode(typedCode);
    setHasResent(false);
    verification.clearError();
    resend.clearError();
    if (typedCode.length === SIGN_IN_CODE_LENGTH) verification.run(typedCode);
  }

  return (
    <SignedOutScreen onBack={navigation.goBack}>
      <Greeting
        title="Check your email"
        message={`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}. If you cannot see it, look in your spam folder.`}
      />
      <CodeInput code={code} onChangeCode={changeCode} />
      <ErrorNotice error={verification.error ?? resend.error} />
      {hasResent && <Notice tone="primary" icon="check" message="We sent you a new code." />}
      <Button
        label="Sign in"
        variant="gradientFilled"
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verification.isRunning}
        onPress={() => verification.run(code)}
      />
      {resendSeconds > 0 ? (
        <Text color="onGradient" align="center">
          You can ask for a new code in {resendSeconds} s
        </Text>
      ) : (
        <Button
          label="Send a new code"
          variant="gradientOutline"
          isLoading={resend.isRunning}
          onPress={resend.run}
        />
      )}
    </SignedOutScreen>
  );
}
