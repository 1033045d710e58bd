import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { createContext, use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, RADII } from '../../constants/layout';

export interface AppleSignInButtonProps {
  onPress: () => void;
}

export const AppleSignInButtonContext = createContext({ Button: SystemAppleButton });

export function AppleSignInButton(props: AppleSignInButtonProps): ReactElement {
  const { Button } = use(AppleSignInButtonContext);
  return <Button {...props} />;
}

/** iOS draws it, so its logo, label and translations always meet Apple's rules. */
function SystemAppleButton({ onPress }: AppleSignInButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={RADII.button}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { height: BUTTON_HEIGHT },
});
