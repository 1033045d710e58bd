import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import type { ColorName } from '../../constants/colors';
import { useColors } from './ThemeProvider';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons are decorative: the control or text beside one carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
