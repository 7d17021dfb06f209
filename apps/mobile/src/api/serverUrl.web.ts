/** The server that served the page, except under Expo's dev server. */
export const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;

/** Where the web app and its files live. Expo's dev server ignores the base URL. */
export const webAppUrl = `${location.origin}${__DEV__ ? '' : '/app'}`;
