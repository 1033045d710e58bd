import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { Touchable } from '../../components/ui/Touchable';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';

const TAB_ICONS: Record<string, IconName> = {
  Home: 'home',
  Practice: 'target',
  History: 'file-text',
  Vocabulary: 'book-open',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const selectedName = state.routes[state.index]?.name;
  const surface = {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.bar, surface]}>
      {Object.entries(TAB_ICONS).map(([name, icon]) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} size={22} color={color} />
            <Text
              variant="chip"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 9, paddingBottom: 6 },
  label: { fontSize: 12 },
});
