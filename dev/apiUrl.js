/** `npm run dev` serves the API on a port of its own. The journeys serve it with the page. */
export const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
