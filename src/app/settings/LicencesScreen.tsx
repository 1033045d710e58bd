import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '../../components/ui/CardSegment';
import { Header } from '../../components/ui/Header';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { CARD_PADDING, GAP, GUTTER } from '../../constants/layout';
import LICENCES from '../../content/licences.generated.json';
import type { ScreenProps } from '../navigation/routes';

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>): ReactElement {
  const insets = useSafeAreaInsets();
  const [openLicence, setOpenLicence] = useState<(typeof LICENCES)[number]>();
  return (
    <Screen
      isScrollable={false}
      header={<Header title="Open-source licences" onBack={navigation.goBack} />}
    >
      <FlashList
        data={LICENCES}
        keyExtractor={(licence) => licence.name}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === LICENCES.length - 1}
            style={styles.segment}
          >
            <ListRow
              title={item.name}
              subtitle={item.licence}
              onPress={() => setOpenLicence(item)}
            />
          </CardSegment>
        )}
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + GUTTER }}
      />
      {openLicence && (
        <Sheet title={openLicence.name} onClose={() => setOpenLicence(undefined)}>
          <Text color="textSecondary">{openLicence.text}</Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: GAP },
  segment: { paddingHorizontal: CARD_PADDING },
});
