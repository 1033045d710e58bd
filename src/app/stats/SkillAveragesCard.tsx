import type { ReactElement } from 'react';

import { Card } from '../../components/ui/Card';
import { LabelledBar } from '../../components/ui/LabelledBar';
import { SectionHeading } from '../../components/ui/SectionHeading';
import type { ScoredSummary } from '../../domain/essaySummary';
import { getCriterionLabel, type ExamMode } from '../../domain/examModes';
import { SKILL_LABELS } from '../../domain/skills';
import { calculateSkillAverages } from '../../domain/stats/scoreStats';

interface SkillAveragesCardProps {
  summaries: ScoredSummary[];
  /** When given, the criteria have this mode's names. */
  mode?: ExamMode;
}

export function SkillAveragesCard({ summaries, mode }: SkillAveragesCardProps): ReactElement {
  return (
    <Card>
      <SectionHeading title="Average by criterion" />
      {calculateSkillAverages(summaries).map(({ skill, average }) => (
        <LabelledBar
          key={skill}
          label={mode ? getCriterionLabel(mode, skill) : SKILL_LABELS[skill]}
          value={average}
        />
      ))}
    </Card>
  );
}
