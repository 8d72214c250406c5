/** Only Metro has `require.context`, so it stands alone where a test can supply the same files. */
export const routes = require.context('./app');
