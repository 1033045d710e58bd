import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../constants/layout';
import { calculateSavingPercent, type CreditOffer } from '../../domain/creditOffers';
import { usePurchaseStore } from '../../state/purchases';
import { PackOption } from './PackOption';

interface PackListProps {
  offers: CreditOffer[];
  selectedProductId: string;
  onSelect: (productId: string) => void;
}

export function PackList({ offers, selectedProductId, onSelect }: PackListProps): ReactElement {
  const isBuying = usePurchaseStore((state) => state.step !== 'idle');
  return (
    <View role="radiogroup" aria-label="Credit packs" style={styles.list}>
      {offers.map((offer) => (
        <PackOption
          key={offer.productId}
          offer={offer}
          savingPercent={calculateSavingPercent(offer, offers)}
          isSelected={offer.productId === selectedProductId}
          isDisabled={isBuying}
          onSelect={() => onSelect(offer.productId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP },
});
