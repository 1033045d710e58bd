import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { describeCountdown } from '../../domain/goal/describeGoal';
import { formatExamDate } from '../../domain/goal/editGoal';
import { useNow } from '../../hooks/useNow';
import { DateField } from './DateField';
import type { GoalCardProps } from './goalCardProps';

export function DateCard({ goal, onChange }: GoalCardProps): ReactElement {
  const now = useNow();
  const changeDate = (date: Date | undefined): void =>
    onChange({ ...goal, examDate: date && formatExamDate(date) });

  if (goal.examDate === undefined) {
    return (
      <Card>
        <SectionHeading title="By when?" trailing={<Chip label="Optional" />} />
        <Button
          label="Add a date"
          icon="calendar"
          variant="secondary"
          onPress={() => changeDate(addMonths(now, 1))}
        />
      </Card>
    );
  }

  const countdown = describeCountdown(goal, now);
  return (
    <Card>
      <SectionHeading
        title="By when?"
        trailing={
          countdown ? (
            <Chip label={upperFirst(countdown)} tone="info" />
          ) : (
            <Chip label="Date has passed" tone="warning" />
          )
        }
      />
      <DateField
        label="Goal date"
        value={parseISO(goal.examDate)}
        minimumDate={startOfDay(now)}
        onChange={changeDate}
      />
      <Button
        label="Remove the date"
        variant="text"
        isCompact
        onPress={() => changeDate(undefined)}
        style={styles.remove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  remove: { marginVertical: -8 },
});
