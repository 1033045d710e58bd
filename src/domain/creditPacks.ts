export interface CreditPack {
  /** The consumable's id in both App Store Connect and the Play Console. */
  productId: string;
  creditTenths: number;
}

/** Smallest first. Prices come only from the stores. */
export const CREDIT_PACKS: CreditPack[] = [
  { productId: 'credits_10', creditTenths: 100 },
  { productId: 'credits_30', creditTenths: 300 },
  { productId: 'credits_100', creditTenths: 1000 },
];
