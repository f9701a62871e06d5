export const TEST_LOGINS = ['free', 'premium', 'seller'] as const;
export type TestLogin = (typeof TEST_LOGINS)[number];

export const emailOf = (name: string): string => `${name}@saturhaul.example`;
