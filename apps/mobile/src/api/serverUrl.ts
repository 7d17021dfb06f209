/** Set when the app is built. The default suits a simulator beside `npm start`. */
export const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:8080';

/** Where the web app lives, for links that anyone can open. */
export const webAppUrl = `${serverUrl}/app`;
