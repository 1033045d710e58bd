import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import {
  createContext,
  createElement,
  use,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { useColors } from '../../components/ui/ThemeProvider';

export interface DateFieldProps {
  /** The accessible name. */
  label: string;
  value: Date;
  minimumDate: Date;
  onChange: (date: Date) => void;
}

/** An entry point can provide another implementation. */
export const DateFieldContext = createContext<ComponentType<DateFieldProps>>(PhoneDateField);

export function DateField(props: DateFieldProps): ReactElement {
  return createElement(use(DateFieldContext), props);
}

/** Opens the system's calendar: Android has its own dialog, and iOS has a view for a sheet. */
function PhoneDateField({ label, value, minimumDate, onChange }: DateFieldProps): ReactElement {
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const picker = {
    value,
    minimumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  function openCalendar(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...picker, mode: 'date' });
    else setIsSheetOpen(true);
  }

  const dateText = format(value, 'EEE d MMMM yyyy');
  return (
    <>
      <Button
        label={dateText}
        accessibilityLabel={`${label}: ${dateText}`}
        icon="calendar"
        variant="secondary"
        onPress={openCalendar}
      />
      {isSheetOpen && (
        <Sheet title={label} onClose={closeSheet}>
          <DateTimePicker
            {...picker}
            mode="date"
            display="inline"
            accentColor={colors.primary}
            style={styles.calendar}
          />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
