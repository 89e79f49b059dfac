import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { deviceSharing } from "../deviceSharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

it("opens the share sheet with a text", async () => {
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "sharedAction" });

  await deviceSharing.shareText("Invite code");

  expect(share).toHaveBeenCalledWith({ message: "Invite code" });
});

it("shares a CSV file that holds the content", async () => {
  await deviceSharing.shareCsv("cases.csv", "a,b");

  const expectedFile = new File(Paths.cache, "exports", "cases.csv");
  expect(shareAsync).toHaveBeenCalledWith(
    expectedFile.uri,
    expect.objectContaining({ mimeType: "text/csv" }),
  );
  expect(await expectedFile.text()).toBe("a,b");
});

it("deletes the previous export", async () => {
  await deviceSharing.shareCsv("cases.csv", "a,b");

  await deviceSharing.shareCsv("cards.csv", "c,d");

  expect(new File(Paths.cache, "exports", "cases.csv").exists).toBe(false);
});
