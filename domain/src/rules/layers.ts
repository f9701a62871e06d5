import { isPremiumAt } from './limits';

export type MapScheme = 'day' | 'night';

/** What the user asked for. It outlives the entitlement, so that a renewal brings it back. */
export interface LayerChoice {
  scheme: MapScheme | 'automatic';
  satellite: boolean;
  traffic: boolean;
}

/** What a map draws. */
export interface MapLayers {
  base: MapScheme | 'satellite';
  /** The day or night value, which Apple's map wants under satellite too. */
  scheme: MapScheme;
  traffic: boolean;
}

export interface LayerConditions {
  premiumUntil: string | null;
  now: number;
  systemScheme: MapScheme;
}

export const resolveLayers = (
  choice: LayerChoice,
  { premiumUntil, now, systemScheme }: LayerConditions,
): MapLayers => {
  const premium = isPremiumAt(premiumUntil, now);
  const scheme = choice.scheme === 'automatic' ? systemScheme : choice.scheme;
  return {
    base: premium && choice.satellite ? 'satellite' : scheme,
    scheme,
    traffic: premium && choice.traffic,
  };
};

export const hasPremiumLayer = ({ base, traffic }: MapLayers): boolean =>
  base === 'satellite' || traffic;
