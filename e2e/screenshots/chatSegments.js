import {
  getText,
  openTab,
  restartWithoutCache,
  selectOption,
} from "../support/phone.js";

/** Captures the loading, error and empty states of each prefetched segment of a guest tab. */
export async function captureSegmentStates(
  { capture, captureLoadStates, t },
  { page, tabName, segments },
) {
  for (const { name, url, emptyKey } of segments) {
    await captureLoadStates(page, `${tabName}-${name}`, {
      url,
      async open() {
        await restartWithoutCache(page);
        await openTab(page, t(`${tabName}.title`));
        await selectOption(page, t(`${tabName}.${name}`));
      },
    });
    await getText(page, t(emptyKey)).waitFor();
    await capture(page, `${tabName}-${name}-empty`);
  }
}
