import type { ReactElement, ReactNode } from 'react';

import { getScoreTone } from '../../components/tones';
import { Chip } from '../../components/ui/Chip';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { getDisplayTitle, type Essay } from '../../domain/essay';
import type { EssaySummary } from '../../domain/essaySummary';
import { EXAM_FORMATS } from '../../domain/examModes';
import { formatDay } from '../../domain/formatDay';

const STATUS_VIEWS: Record<
  Essay['status'],
  { label?: string; leading?: ReactNode; trailing?: ReactNode }
> = {
  draft: {
    label: 'Draft',
    leading: <IconSquare icon="edit-3" tone="neutral" />,
    trailing: <Chip label="Draft" />,
  },
  analysing: { label: 'Analysing', leading: <IconSquare icon="loader" tone="info" /> },
  failed: {
    label: 'Retry',
    leading: <IconSquare icon="alert-circle" tone="danger" />,
    trailing: (
      <Text variant="label" color="primary">
        Retry
      </Text>
    ),
  },
  analysed: {},
};

interface EssayRowProps {
  summary: EssaySummary;
  now: number;
  isEarlierVersion?: boolean;
  /** Leaves out the status and the chevron, which makes room for a delete button. */
  isEditing?: boolean;
  onPress: () => void;
}

export function EssayRow({
  summary,
  now,
  isEarlierVersion = false,
  isEditing = false,
  onPress,
}: EssayRowProps): ReactElement {
  const { label, leading, trailing } = STATUS_VIEWS[summary.status];
  const overall = summary.result?.overall;
  const title = getDisplayTitle(summary);
  const versionText =
    isEarlierVersion || summary.version > 1 ? ` · version ${summary.version}` : '';
  const subtitle = describeEssay(summary, now) + versionText;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${subtitle}, ${label ?? `score ${overall}`}`}
      leading={
        overall === undefined ? (
          leading
        ) : (
          <IconSquare text={String(overall)} tone={getScoreTone(overall)} />
        )
      }
      trailing={isEditing ? <></> : trailing}
      onPress={onPress}
    />
  );
}

function describeEssay({ status, mode, updatedAt }: EssaySummary, now: number): string {
  if (status === 'failed') return 'Not scored · no credit used';
  if (status === 'analysing') return 'Getting your feedback…';
  return `${EXAM_FORMATS[mode].label} · ${formatDay(updatedAt, now)}`;
}
