import { exportWebBuild, serveWebBuild } from '../../dev/web-build';

/** Exports and serves the app, unless E2E_APP_URL names a server that already does. */
export default async function setUpApp() {
  if (process.env.E2E_APP_URL) return undefined;
  if (!process.env.E2E_REUSE_EXPORT) await exportWebBuild();
  const appServer = await serveWebBuild();
  process.env.E2E_APP_URL = appServer.url;
  return appServer.close;
}
