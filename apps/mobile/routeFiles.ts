/** Metro fills this in while it bundles. */
export const routeFiles = require.context('./routes');
