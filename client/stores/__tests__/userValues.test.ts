import { z } from "zod";

import { createDeferred } from "@test/createDeferred";
import { startStores } from "@test/startStores";

import {
  indexUserValues,
  isUserValueAbsent,
  readUserValue,
  removeUserValue,
  writeUserValue,
} from "../userValues";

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

describe("isUserValueAbsent", () => {
  it("is false before the values are indexed", async () => {
    await startStores();

    expect(isUserValueAbsent("draft")).toBe(false);
  });

  it("is true for a name that was never written", async () => {
    await startStores();

    await indexUserValues();

    expect(isUserValueAbsent("draft")).toBe(true);
  });

  it("is false as soon as a write starts", async () => {
    await startStores();
    await indexUserValues();

    const write = writeUserValue("draft", "text");

    expect(isUserValueAbsent("draft")).toBe(false);
    await write;
  });
});
