import { use, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { emailSchema } from '../../domain/callables';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { requestSignInCode } from '../../state/signIn';
import { SocialSignInButtons } from '../account/SocialSignInButtons';
import type { ScreenProps } from '../navigation/routes';
import { ErrorNotice } from '../shared/ErrorNotice';
import { OfflineNotice } from '../shared/OfflineNotice';
import { Greeting } from './Greeting';
import { SignedOutScreen } from './SignedOutScreen';
import { SignInAccessoryContext } from './SignInAccessoryContext';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const isOnline = useIsOnline();
  const accessory = use(SignInAccessoryContext);
  const [typedEmail, setTypedEmail] = useState('');
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);

  const codeRequest = useAsyncAction(async () => {
    const { data: email } = emailSchema.safeParse(typedEmail.normalize('NFKC'));
    setIsEmailInvalid(email === undefined);
    if (email === undefined) return;
    await requestSignInCode(email);
    navigation.navigate('SignInCode', { email });
  });

  function changeEmail(text: string): void {
    setTypedEmail(text);
    setIsEmailInvalid(false);
    codeRequest.clearError();
  }

  return (
    <SignedOutScreen onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      <Greeting
        title="Sign in or join"
        message="We will email you a code, so you need no password. New accounts get 3 free credits."
      />
      <Text variant="chip" color="onGradient" aria-hidden style={styles.fieldLabel}>
        Email address
      </Text>
      <TextField
        label="Email address"
        placeholder="you@example.com"
        icon="mail"
        fill="surface"
        value={typedEmail}
        onChangeText={changeEmail}
        onSubmitEditing={() => codeRequest.run()}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {isEmailInvalid && <Notice message="Enter an email address like you@example.com." />}
      {isOnline && <ErrorNotice error={codeRequest.error} />}
      <OfflineNotice detail="Connect to sign in. The puzzles still work." />
      <Button
        label="Email me a code"
        variant="gradientFilled"
        isDisabled={!isOnline}
        isLoading={codeRequest.isRunning}
        onPress={codeRequest.run}
      />
      <SocialSignInButtons />
      <View style={styles.alternatives}>
        {accessory}
        <Button
          label="Try a puzzle first"
          icon="shuffle"
          variant="gradientText"
          onPress={() => navigation.navigate('Puzzle')}
        />
      </View>
    </SignedOutScreen>
  );
}

const styles = StyleSheet.create({
  fieldLabel: { marginBottom: -6 },
  alternatives: { marginTop: 'auto' },
});
