import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Footer } from '../../../components/ui/Footer';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../components/ui/ThemeProvider';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { RADII } from '../../../constants/layout';
import type { Correction } from '../../../domain/correction';
import { describeFix } from '../../../domain/describeFeedback';
import { useAndroidBackHandler } from '../../navigation/useAndroidBackHandler';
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
  const closePanel = (): void => selectCorrection(undefined);
  useAndroidBackHandler(closePanel);
  useAnnouncement(`${describeFix(correction)}. ${correction.explanation}`);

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
                onPress={closePanel}
                style={styles.close}
              />
            </>
          }
        />
      </ScrollView>
      <ButtonRow
        secondary={{ label: 'Ask why', onPress: () => onAskWhy(correction) }}
        primary={{
          label: nextCorrection ? 'Next' : 'Done',
          onPress: () => selectCorrection(nextCorrection),
        }}
      />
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
