import Config from 'react-native-config';

/** A value that the build took from `.env.staging` or `.env.production`. */
export const setting = (name: 'API_URL' | 'APP_ID'): string => {
  const value = Config[name];
  if (!value) {
    throw new Error(`This build has no ${name}. See .env.example.`);
  }
  return value;
};
