export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const radius = { thumbnail: 8, card: 12, plan: 16, sheet: 20, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 44;
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.22)';
