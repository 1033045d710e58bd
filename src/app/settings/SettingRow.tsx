import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { Icon, type IconName } from '../../components/ui/Icon';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { useIsLargeText } from '../../components/ui/useIsLargeText';

interface SettingGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingGroup({ title, children }: SettingGroupProps): ReactElement {
  return (
    <>
      <Text role="heading" variant="caption" color="textSecondary" style={styles.groupTitle}>
        {title}
      </Text>
      <RowCard>{children}</RowCard>
    </>
  );
}

interface SettingRowProps {
  icon: IconName;
  title: string;
  value?: string;
  onPress: () => void;
}

export function SettingRow({ icon, title, value, onPress }: SettingRowProps): ReactElement {
  const isValueBelowTitle = useIsLargeText();
  return (
    <ListRow
      title={title}
      subtitle={isValueBelowTitle ? value : undefined}
      accessibilityLabel={value ? `${title}: ${value}` : title}
      leading={<Icon name={icon} color="primary" />}
      trailing={
        !isValueBelowTitle && (
          <>
            <Text variant="caption" color="textSecondary" align="right" style={styles.value}>
              {value}
            </Text>
            <Icon name="chevron-right" color="textSecondary" />
          </>
        )
      }
      onPress={onPress}
    />
  );
}

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ icon, title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<Icon name={icon} color="primary" />}
      trailing={
        <Switch
          accessible
          // Unlike View, Switch does not translate `aria-label` for its native view.
          accessibilityLabel={title}
          value={isOn}
          onValueChange={onChange}
          thumbColor={colors.onGradient}
          trackColor={{ false: colors.textSecondary, true: colors.accent }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  groupTitle: { marginTop: 6, marginBottom: -4 },
  value: { maxWidth: '34%', marginRight: -8 },
});
