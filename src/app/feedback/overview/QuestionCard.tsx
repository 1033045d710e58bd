import type { ReactElement } from 'react';

import { Disclosure } from '../../../components/sourceMaterial/Disclosure';
import { Prose } from '../../../components/sourceMaterial/Prose';
import { SourceMaterialView } from '../../../components/sourceMaterial/SourceMaterialView';
import { Card } from '../../../components/ui/Card';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import type { Essay } from '../../../domain/essay';

export function QuestionCard({ essay }: { essay: Essay }): ReactElement | null {
  const { promptText, sourceMaterial } = essay;
  if (promptText.trim() === '' && !sourceMaterial) return null;
  return (
    <Card>
      <SectionHeading title="The question" />
      <Prose text={promptText} />
      {sourceMaterial && (
        <Disclosure contentName="source material">
          <SourceMaterialView material={sourceMaterial} />
        </Disclosure>
      )}
    </Card>
  );
}
