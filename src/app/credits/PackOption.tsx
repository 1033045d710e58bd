import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { IconSquare } from '../../components/ui/IconSquare';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { Touchable } from '../../components/ui/Touchable';
import { CARD_PADDING } from '../../constants/layout';
import type { CreditOffer } from '../../domain/creditOffers';
import { formatCredits } from '../../domain/credits';

const BORDER_WIDTH = 2;

interface PackOptionProps {
  offer: CreditOffer;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PackOption({
  offer,
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PackOptionProps): ReactElement {
  const colors = useColors();
  const essayPrice = offer.pricePerEssay?.toLocaleString(undefined, {
    style: 'currency',
    currency: offer.currency,
  });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect()}
    >
      <Card style={[styles.card, { borderColor: isSelected ? colors.accent : colors.surface }]}>
        <IconSquare icon={isSelected ? 'check' : 'zap'} isFilled={isSelected} />
        <View style={styles.details}>
          <View>
            <Text variant="label">{formatCredits(offer.creditTenths)}</Text>
            {essayPrice !== undefined && (
              <Text variant="caption" color="textSecondary">
                {essayPrice} an essay
              </Text>
            )}
          </View>
          <View style={styles.price}>
            <Text variant="heading">{offer.displayPrice}</Text>
            {savingPercent > 0 && (
              <Text variant="chip" color="primary">
                Save {savingPercent}%
              </Text>
            )}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: CARD_PADDING - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
  },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  price: { marginLeft: 'auto', alignItems: 'flex-end' },
});
