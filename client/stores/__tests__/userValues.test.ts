import { z } from "zod";

import { createDeferred } from "@test/createDeferred";
import { startStores } from "@test/startStores";

import { readUserValue, removeUserValue, writeUserValue } from "../userValues";

it("reads a written value", async () => {
  await startStores();

  await writeUserValue("recents", ["a"]);

  expect(await readUserValue("recents", z.array(z.string()))).toEqual(["a"]);
});

it("returns null for a value that does not match the schema", async () => {
  await startStores();

  await writeUserValue("recents", 1);

  expect(await readUserValue("recents", z.array(z.string()))).toBeNull();
});

it("keeps a slow write from outliving a later removal", async () => {
  const { services } = await startStores();
  const slowWrite = createDeferred();
  services.keyValueStore.onWrite = jest
    .fn()
    .mockReturnValueOnce(slowWrite.promise);

  setImmediate(slowWrite.resolve);
  await Promise.all([
    writeUserValue("draft", "text"),
    removeUserValue("draft"),
  ]);

  expect(await readUserValue("draft", z.string())).toBeNull();
});
