import type { ReactElement } from 'react';

import { Card } from '../../../components/ui/Card';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { Text } from '../../../components/ui/Text';
import type { Essay } from '../../../domain/essay';
import { formatCount } from '../../../domain/formatCount';
import { EssayText } from '../EssayText';

export function SubmittedEssayCard({ essay }: { essay: Essay }): ReactElement {
  return (
    <Card>
      <SectionHeading
        title="Your essay"
        trailing={
          <Text variant="caption" color="textSecondary">
            {formatCount(essay.wordCount, 'word')}
          </Text>
        }
      />
      <EssayText spans={[{ text: essay.body }]} />
    </Card>
  );
}
