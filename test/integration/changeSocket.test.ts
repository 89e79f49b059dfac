import { AuthenticatedClient } from "@/api/authenticatedClient";
import { createChangeSocket } from "@/api/changeSocket";
import { createAccount } from "@test/server/accounts";
import { setUpDevServer } from "@test/server/setUpDevServer";

const server = setUpDevServer();
let client;
let socket;

async function readSocketIdHeader() {
  const { config } = await client.http.get("/account");
  return config.headers.get("X-Socket-Id");
}

beforeEach(async () => {
  const account = await createAccount(server.url);
  client = new AuthenticatedClient({
    apiUrl: server.url,
    readTokens: async () => account,
  });
  socket = createChangeSocket(server.url, client);
  // The client reads its tokens at the first request.
  await client.http.get("/account");
  socket.connect();
  await new Promise((resolve) => socket.addListener(resolve));
});

afterEach(() => socket.disconnect());

it("sends X-Socket-Id while the socket is connected", async () => {
  expect(await readSocketIdHeader()).toMatch(/^[\w-]{20}$/);
});

it("omits X-Socket-Id once the socket has disconnected", async () => {
  socket.disconnect();

  expect(await readSocketIdHeader()).toBeUndefined();
});
