import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

import { startDevServer } from "@test/server/devServer";

import { updateWebExport, WEB_EXPORT_DIRECTORY } from "./webExport";

/** Starts the API and serves the web export. Workers inherit both addresses. */
export default async function startServers() {
  if (!process.env.SKIP_EXPORT) updateWebExport();

  const webServer = createServer(
    sirv(WEB_EXPORT_DIRECTORY, { dev: true, etag: true }),
  );
  await once(webServer.listen(0, "127.0.0.1"), "listening");
  const { port } = webServer.address() as AddressInfo;
  process.env.TEST_APP_URL = `http://127.0.0.1:${port}`;

  const apiServer = await startDevServer();
  process.env.TEST_API_URL = apiServer.url;

  return async function stopServers() {
    webServer.close();
    await apiServer.stop();
  };
}
