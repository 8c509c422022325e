const named = process.env.EXPO_PUBLIC_SERVER_URL;

/** The server that was named when the app was built. */
export const defaultServerUrl = named ? new URL(named).origin : null;
