import { z } from 'zod';

const storePage = z.url({ protocol: /^https$/ }).optional();

export const websiteSettings = {
  APP_ID: z.string().default('com.saturhaul.app'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'Use the 10 characters of the Apple team id.')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform(list => list.toUpperCase().split(/\s*,\s*/))
    .pipe(
      z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'Use SHA-256, like AB:CD:….')),
    )
    .optional(),
  APP_STORE_URL: storePage,
  PLAY_STORE_URL: storePage,
};
