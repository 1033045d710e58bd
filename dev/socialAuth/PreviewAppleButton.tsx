import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ReactElement } from 'react';

import type { AppleSignInButtonProps } from '../../src/app/account/AppleSignInButton';
import { ProviderButton } from '../../src/app/account/ProviderButton';
import { LIGHT_COLORS } from '../../src/constants/colors';

const COLORS = {
  fill: LIGHT_COLORS.black,
  border: LIGHT_COLORS.black,
  label: LIGHT_COLORS.onGradient,
};

/** A likeness of the button that iOS draws, which a browser cannot show. */
export function PreviewAppleButton({ onPress }: AppleSignInButtonProps): ReactElement {
  return (
    <ProviderButton
      label="Continue with Apple"
      logo={<FontAwesome name="apple" size={20} color={COLORS.label} aria-hidden />}
      colors={COLORS}
      onPress={onPress}
    />
  );
}
