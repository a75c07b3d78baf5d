/** A phone is told where the server is when the bundle is made. */
export const SERVER_ADDRESS = (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000').replace(/\/$/, '');
