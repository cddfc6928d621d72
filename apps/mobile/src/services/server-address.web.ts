/** The server serves the web app itself, which keeps the refresh cookie first-party. */
export const SERVER_ORIGIN: string = window.location.origin;
