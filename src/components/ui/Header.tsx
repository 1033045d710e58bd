import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '../../constants/colors';
import { GAP, GUTTER, MIN_TARGET_SIZE, RADII } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { IconButton } from './IconButton';
import { LightStatusBar } from './LightStatusBar';
import { MaxFontScaleContext, Text } from './Text';
import { useColors } from './ThemeProvider';

const OVERLAP_HEIGHT = 60;

interface HeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Shown after the back button, in place of a title or beside it. */
  leading?: ReactNode;
  trailing?: ReactNode;
  color?: ColorName;
}

export function Header({
  title,
  subtitle,
  onBack,
  leading,
  trailing,
  color = 'text',
}: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={[styles.bar, { marginTop: insets.top + 8 }]}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label="Back"
            color={color}
            onPress={onBack}
            style={styles.back}
          />
        )}
        {leading}
        <View style={styles.title}>
          {title !== undefined && (
            <Text
              role="heading"
              variant={onBack ? 'heading' : 'title'}
              color={color}
              numberOfLines={onBack ? 1 : 2}
            >
              {title}
            </Text>
          )}
          {subtitle !== undefined && (
            <Text variant="caption" color={color}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
    </MaxFontScaleContext>
  );
}

interface GradientHeaderProps extends Omit<HeaderProps, 'color' | 'leading'> {
  /** Extends the gradient behind the content, which scrolls over it and so must be only cards. */
  isOverlapped?: boolean;
  children?: ReactNode;
}

export function GradientHeader({
  isOverlapped = false,
  children,
  ...header
}: GradientHeaderProps): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.gradient, isOverlapped && styles.overlapped]}
    >
      <LightStatusBar />
      <Header {...header} color="onGradient" />
      {children && <View style={styles.content}>{children}</View>}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
  },
  back: { marginLeft: -GAP },
  title: { flex: 1 },
  gradient: {
    paddingBottom: GAP,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  overlapped: { paddingBottom: OVERLAP_HEIGHT, marginBottom: -OVERLAP_HEIGHT },
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
});
