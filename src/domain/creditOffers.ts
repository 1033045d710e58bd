import { CREDIT_PACKS, type CreditPack } from './creditPacks';
import { ANALYSIS_COST_TENTHS } from './credits';

export interface StoreProduct {
  productId: string;
  /** Formatted by the store for the buyer's country. */
  displayPrice: string;
  price?: number;
  /** An ISO 4217 code. */
  currency: string;
}

export interface CreditOffer extends CreditPack, StoreProduct {
  pricePerEssay?: number;
}

/** The packs that the store sells in the buyer's country, smallest first. */
export function listCreditOffers(products: StoreProduct[]): CreditOffer[] {
  return CREDIT_PACKS.flatMap((pack) => {
    const product = products.find(({ productId }) => productId === pack.productId);
    if (!product) return [];
    const essayCount = pack.creditTenths / ANALYSIS_COST_TENTHS;
    const pricePerEssay = product.price ? product.price / essayCount : undefined;
    return { ...pack, ...product, pricePerEssay };
  });
}

/** Rounded down, so a saving is never overstated. Zero when there is none. */
export function calculateSavingPercent(offer: CreditOffer, offers: CreditOffer[]): number {
  const basePrice = offers[0]?.pricePerEssay;
  if (!basePrice || !offer.pricePerEssay) return 0;
  return Math.max(0, Math.floor(100 - (100 * offer.pricePerEssay) / basePrice));
}
