import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { GradientHeader } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { MaxFontScaleContext, Text } from '../../components/ui/Text';
import { GAP } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { MAX_DRAFT_LENGTH } from '../../domain/limits';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { BalanceChip } from '../shared/BalanceChip';

interface HomeHeaderProps {
  title: string;
  subtitle: string;
  /** Puts `subtitle` below the balance, where it has the full width. */
  isCompact: boolean;
}

export function HomeHeader({ title, subtitle, isCompact }: HomeHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <GradientHeader
      title={title}
      subtitle={isCompact ? undefined : subtitle}
      trailing={
        <>
          <BalanceChip tone="gradient" />
          <IconButton
            icon="settings"
            label="Settings"
            color="onGradient"
            onPress={() => navigation.navigate('Settings')}
            style={styles.settings}
          />
        </>
      }
    >
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        {isCompact && (
          <Text variant="caption" color="onGradient" style={styles.fullWidthSubtitle}>
            {subtitle}
          </Text>
        )}
        <View style={styles.actions}>
          <Button
            label="New essay"
            icon="edit-3"
            variant="gradientFilled"
            onPress={() => navigation.navigate('Editor')}
            style={styles.mainAction}
          />
          <Button
            label="Scan"
            icon="camera"
            variant="gradientShaded"
            onPress={() => navigation.navigate('Camera', { remainingLength: MAX_DRAFT_LENGTH })}
          />
        </View>
      </MaxFontScaleContext>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  settings: { marginRight: -10 },
  fullWidthSubtitle: { marginVertical: -8 },
  actions: { flexDirection: 'row', gap: GAP, marginTop: 10 },
  mainAction: { flex: 1 },
});
