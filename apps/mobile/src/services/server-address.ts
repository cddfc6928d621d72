import Constants from 'expo-constants';

const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

/** In development, the server is looked for on the machine that serves the bundle. */
export const SERVER_ORIGIN: string = process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:4000`;
