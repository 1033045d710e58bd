import { STORE_PRODUCTS } from '../../test/fakes/fakeBillingClient';
import { calculateSavingPercent, listCreditOffers } from './creditOffers';

const [SMALL, MEDIUM, LARGE] = STORE_PRODUCTS;

function listSavingPercents(products) {
  const offers = listCreditOffers(products);
  return offers.map((offer) => calculateSavingPercent(offer, offers));
}

it('lists only the packs that the store sells, smallest first', () => {
  const offers = listCreditOffers([LARGE, { ...MEDIUM, productId: 'unknown' }, SMALL]);

  expect(offers.map((offer) => offer.creditTenths)).toEqual([100, 1000]);
});

it('rounds the saving over the smallest pack down', () => {
  expect(listSavingPercents([SMALL, MEDIUM, LARGE])).toEqual([0, 24, 49]);
});

it('finds no saving in a pack that costs more per essay', () => {
  expect(listSavingPercents([SMALL, { ...MEDIUM, price: 15 }])).toEqual([0, 0]);
});

it('finds no saving when the store gives no numeric price', () => {
  expect(listSavingPercents([SMALL, { ...MEDIUM, price: undefined }])).toEqual([0, 0]);
});
