import { captureScreen } from "../support/captureScreen";
import { openTab } from "../support/devices";
import { test } from "../support/fixtures";

test("render error", async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await page.evaluate(() => {
    // React logs the caught error, and a logged error fails the test.
    console.error = () => {};
    // eslint-disable-next-line no-extend-native -- Makes the calendar throw while it renders.
    Date.prototype.getDay = () => {
      throw new Error("Injected render error");
    };
  });

  await openTab(page, "Schedule");
  await page.getByText("Something went wrong").waitFor();
  await captureScreen(page, "render-error");
});
