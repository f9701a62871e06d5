import { addDaysTo } from './time';

export interface PlanLimits {
  radiusMi: number;
  markerColors: number;
  optimizedStops: number;
  visiblePhotos: number;
}

export const MAX_PHOTOS = 16;
export const MAX_ROUTE_STOPS = 25;
export const MAX_SALE_DAYS = 14;
export const MAX_SEARCH_RESULTS = 2000;
export const MAX_KEYWORDS = 50;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const PHOTO_EDGE_PX = 1600;

export const MAX_LENGTH = {
  title: 80,
  description: 2000,
  address: 200,
  note: 500,
  warning: 280,
  keyword: 60,
} as const;

export const FREE_LIMITS: PlanLimits = {
  radiusMi: 25,
  markerColors: 8,
  optimizedStops: 10,
  visiblePhotos: 4,
};

export const PREMIUM_LIMITS: PlanLimits = {
  radiusMi: 100,
  markerColors: 16,
  optimizedStops: MAX_ROUTE_STOPS,
  visiblePhotos: MAX_PHOTOS,
};

export const limitsFor = (premium: boolean): PlanLimits => (premium ? PREMIUM_LIMITS : FREE_LIMITS);

export const isFreeSearchDate = (date: string, today: string): boolean =>
  date === today || date === addDaysTo(today, 1);

export const isFreeColor = (color: number): boolean => color < FREE_LIMITS.markerColors;

export const isPremiumAt = (premiumUntil: string | Date | null, now: number): boolean =>
  premiumUntil !== null && new Date(premiumUntil).getTime() > now;
