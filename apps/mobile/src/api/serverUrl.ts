import Constants from 'expo-constants';

/** A development build loads its code from a laptop, where the server runs too. */
const laptop = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? '127.0.0.1';

/** Set when the app is built. */
export const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || `http://${laptop}:8080`;

/** Where the web app lives, for links that anyone can open. */
export const webAppUrl = `${serverUrl}/app`;
