import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { RADII } from '../../constants/layout';
import type { Correction } from '../../domain/correction';
import { describeFix } from '../../domain/describeFeedback';
import { ButtonRow } from './ButtonRow';
import { CorrectionDetails } from './CorrectionDetails';
import type { CorrectionSelection } from './useCorrectionSelection';

/** A longer explanation scrolls, so that the panel never covers the selected mark. */
const MAX_HEIGHT_FRACTION = 0.48;

interface CorrectionPanelProps {
  correction: Correction;
  selection: CorrectionSelection;
  onAskWhy: (correction: Correction) => void;
}

export function CorrectionPanel({
  correction,
  selection,
  onAskWhy,
}: CorrectionPanelProps): ReactElement {
  const colors = useColors();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const edgeStyle = {
    borderColor: colors.border,
    boxShadow: `0 -6px 20px ${colors.gradientShade}`,
  };
  const { visibleCorrections, selectCorrection } = selection;
  const index = visibleCorrections.indexOf(correction);
  const nextCorrection = visibleCorrections[index + 1];

  const announcement = `${describeFix(correction)}. ${correction.explanation}`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Footer style={[styles.panel, { maxHeight }, edgeStyle]}>
      <ScrollView key={correction.id} alwaysBounceVertical={false}>
        <CorrectionDetails
          correction={correction}
          trailing={
            <>
              <Text variant="caption" color="textSecondary">
                {`${index + 1} of ${visibleCorrections.length}`}
              </Text>
              <IconButton
                icon="x"
                label="Close correction"
                color="textSecondary"
                onPress={() => selectCorrection(undefined)}
                style={styles.close}
              />
            </>
          }
        />
      </ScrollView>
      <ButtonRow>
        <Button label="Ask why" variant="secondary" onPress={() => onAskWhy(correction)} />
        <Button
          label={nextCorrection ? 'Next' : 'Done'}
          onPress={() => selectCorrection(nextCorrection)}
        />
      </ButtonRow>
    </Footer>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: -1,
    paddingTop: 8,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  close: { alignItems: 'flex-end', marginLeft: -16 },
});
