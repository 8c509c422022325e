/** The server that served the page. */
export const defaultServerUrl: string | null = location.origin;
