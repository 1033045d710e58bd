import { useState } from 'react';

import type { Correction, CorrectionType } from '../../../domain/correction';

export interface CorrectionSelection {
  /** Undefined shows every type. */
  typeFilter: CorrectionType | undefined;
  setTypeFilter: (type: CorrectionType | undefined) => void;
  visibleCorrections: Correction[];
  /** Always one of `visibleCorrections`. */
  selectedCorrection: Correction | undefined;
  selectCorrection: (correction: Correction | undefined) => void;
}

export function useCorrectionSelection(corrections: Correction[]): CorrectionSelection {
  const [typeFilter, setTypeFilter] = useState<CorrectionType>();
  const [selectedId, setSelectedId] = useState<string>();
  const visibleCorrections = corrections.filter(({ type }) => !typeFilter || type === typeFilter);
  return {
    typeFilter,
    setTypeFilter(type) {
      setTypeFilter(type);
      setSelectedId(undefined);
    },
    visibleCorrections,
    selectedCorrection: visibleCorrections.find(({ id }) => id === selectedId),
    selectCorrection: (correction) => setSelectedId(correction?.id),
  };
}
