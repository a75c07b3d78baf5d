/** The server serves the web build itself. The setting is for the development server. */
export const SERVER_ADDRESS = (process.env.EXPO_PUBLIC_API_URL ?? window.location.origin).replace(/\/$/, '');
