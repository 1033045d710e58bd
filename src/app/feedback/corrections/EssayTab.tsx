import type { ReactElement, RefObject } from 'react';
import { View, type ScrollView } from 'react-native';

import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import type { AnalysedEssay } from '../../../domain/essay';
import { CorrectionFilter } from './CorrectionFilter';
import { MarkedEssay } from './MarkedEssay';
import type { CorrectionSelection } from './useCorrectionSelection';

interface EssayTabProps {
  essay: AnalysedEssay;
  selection: CorrectionSelection;
  scrollRef: RefObject<ScrollView | null>;
}

export function EssayTab({ essay, selection, scrollRef }: EssayTabProps): ReactElement {
  const { corrections } = essay.feedback;
  return (
    <>
      {corrections.length === 0 ? (
        <Notice tone="primary" icon="check-circle" message="We found nothing to correct." />
      ) : (
        <View>
          <CorrectionFilter corrections={corrections} selection={selection} />
          <Text variant="caption" color="textSecondary">
            Tap a marked word to see the fix.
          </Text>
        </View>
      )}
      <MarkedEssay body={essay.body} selection={selection} scrollRef={scrollRef} />
    </>
  );
}
