import { type DevServer, startDevServer } from "./devServer";

/** Runs a server for the tests of one file. The result is filled in before the first test. */
export function setUpDevServer(): DevServer {
  const server = {} as DevServer;
  beforeAll(async () => {
    Object.assign(server, await startDevServer());
  });
  afterAll(() => server.stop());
  return server;
}
