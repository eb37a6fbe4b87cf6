/** Matches a path and query that neither the server nor the service worker answers with the app. */
export const FILE_OR_HEALTH_URL = /^([^?]*\.\w+|\/health)(\?|$)/;
