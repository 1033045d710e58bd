import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '../domain/preferences';

/** Sets the colour scheme of the system's own views: the keyboard, date picker and share sheet. */
export function setNativeAppearance(appearance: Appearance): void {
  NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
