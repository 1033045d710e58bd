import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { DateFieldProps } from '../../src/app/goal/DateField';
import { useColors, useIsDark } from '../../src/components/ui/ThemeProvider';
import { BUTTON_HEIGHT, CARD_PADDING, RADII } from '../../src/constants/layout';
import { FONTS } from '../../src/constants/typography';
import { formatExamDate } from '../../src/domain/goal/editGoal';

/** The browser's date input, in place of the phone's calendar. */
export function PreviewDateField({
  label,
  value,
  minimumDate,
  onChange,
}: DateFieldProps): ReactElement {
  const colors = useColors();
  const isDark = useIsDark();
  return (
    <input
      type="date"
      required
      aria-label={label}
      // The input is uncontrolled, because a half-typed date is invalid and must stay on screen.
      defaultValue={formatExamDate(value)}
      min={formatExamDate(minimumDate)}
      max="2100-12-31"
      onChange={({ target }) => target.validity.valid && onChange(parseISO(target.value))}
      onBlur={({ target }) => (target.value = formatExamDate(value))}
      style={{
        height: BUTTON_HEIGHT,
        paddingInline: CARD_PADDING,
        border: 0,
        borderRadius: RADII.button,
        backgroundColor: colors.primaryTint,
        color: colors.primary,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: FONTS.bold,
        fontSize: 16,
      }}
    />
  );
}
