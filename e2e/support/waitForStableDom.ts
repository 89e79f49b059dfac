import type { Page } from "@playwright/test";

const STABLE_FRAME_COUNT = 5;
// A looping animation never becomes stable.
const MAX_FRAME_COUNT = 90;

/** Waits until fonts have loaded and the DOM is unchanged for several frames. */
export async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(
    async ({ stableFrameCount, maxFrameCount }) => {
      await document.fonts.ready;
      let frameIndex = 0;
      let lastMutationIndex = 0;
      const observer = new MutationObserver(() => {
        lastMutationIndex = frameIndex;
      });
      observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });
      while (
        frameIndex - lastMutationIndex < stableFrameCount &&
        frameIndex < maxFrameCount
      ) {
        await new Promise(requestAnimationFrame);
        frameIndex += 1;
      }
      observer.disconnect();
    },
    { stableFrameCount: STABLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}
