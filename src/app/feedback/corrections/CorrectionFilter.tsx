import countBy from 'lodash/countBy';
import type { ReactElement } from 'react';

import { CORRECTION_TONES } from '../../../components/tones';
import { ChipButton } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import {
  CORRECTION_TYPE_LABELS,
  CORRECTION_TYPES,
  type Correction,
} from '../../../domain/correction';
import type { CorrectionSelection } from './useCorrectionSelection';

interface CorrectionFilterProps {
  corrections: Correction[];
  selection: CorrectionSelection;
}

export function CorrectionFilter({ corrections, selection }: CorrectionFilterProps): ReactElement {
  const { typeFilter, setTypeFilter } = selection;
  const countsByType = countBy(corrections, 'type');
  return (
    <ChipRow>
      <ChipButton
        label={`All ${corrections.length}`}
        isSelected={typeFilter === undefined}
        onPress={() => setTypeFilter(undefined)}
      />
      {CORRECTION_TYPES.filter((type) => type in countsByType).map((type) => (
        <ChipButton
          key={type}
          label={`${CORRECTION_TYPE_LABELS[type]} ${countsByType[type]}`}
          tone={CORRECTION_TONES[type]}
          isSelected={type === typeFilter}
          onPress={() => setTypeFilter(type)}
        />
      ))}
    </ChipRow>
  );
}
