import { once } from "node:events";
import { getButton } from "../support/phone.js";

/**
 * Like captureLoadStates, for a screen that opens with the data of the screen before it.
 * Only a refused refetch hides that data: `invalidate` must cause a request to `url`, which gets a 404.
 */
export async function captureRefetchStates(
  page,
  name,
  { url, invalidate, capture, t },
) {
  const retryButton = getButton(page, t("common.retry"));
  await page.route(url, (route) =>
    route.fulfill({ status: 404, json: { code: "NOT_FOUND" } }),
  );
  await invalidate();
  await retryButton.waitFor();
  await capture(page, `${name}-error`);

  const responseController = new AbortController();
  const release = once(responseController.signal, "abort");
  await page.route(url, async (route) => {
    await release;
    await route.continue();
  });
  await retryButton.click();
  await page.getByRole("progressbar", { name: t("common.loading") }).waitFor();
  await capture(page, `${name}-loading`, { isLoading: true });
  responseController.abort();
}
