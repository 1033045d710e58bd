import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.25;

/** True when the system's text size leaves too little room for texts side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
