import type { ReactElement } from 'react';
import { Text as SvgText, type TextProps } from 'react-native-svg';

import { FONTS } from '../../../constants/typography';
import { useColors } from '../../ui/ThemeProvider';

export function SvgLabel(props: TextProps): ReactElement {
  const colors = useColors();
  return (
    <SvgText
      fontFamily={FONTS.semiBold}
      fill={colors.textSecondary}
      textAnchor="middle"
      {...props}
    />
  );
}
