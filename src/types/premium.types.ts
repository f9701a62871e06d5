/** Each thing that can be locked, and the line of the bundle that it belongs to. */
export const BENEFIT_OF_FEATURE = {
  bundle: null,
  satellite: 'layers',
  traffic: 'layers',
  fromAbove: 'layers',
  date: 'search',
  place: 'search',
  radius: 'search',
  optimize: 'optimize',
  colors: 'colors',
  keywords: 'colors',
  photos: 'photos',
  history: 'history',
  heatmap: 'history',
  alerts: 'history',
  exactLocation: 'exactLocation',
  analytics: 'analytics',
  ads: 'ads',
} as const;

export type PremiumFeature = keyof typeof BENEFIT_OF_FEATURE;

/** How buying or restoring ended, when it didn't end in premium. */
export type PurchaseOutcome =
  | 'cancelled'
  | 'awaitingApproval'
  | 'declined'
  | 'storeUnavailable'
  | 'nothingToRestore'
  | 'otherAccount'
  | 'unconfirmed'
  | 'rejected'
  | 'cannotBuy';
