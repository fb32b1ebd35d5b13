// A finger does not stop at the exact centre of a row.
const OVERSHOOT_DISTANCE = 14;

const getDragHandle = (page, index) =>
  page.getByTestId("drag-handle").nth(index);

/** Drags a row of a ReorderableList by its handle, and holds it until dropRow. */
export async function dragRow(page, { fromIndex, toIndex }) {
  await getDragHandle(page, toIndex).scrollIntoViewIfNeeded();
  await getDragHandle(page, fromIndex).hover();
  const { x, y, width, height } = await getDragHandle(
    page,
    toIndex,
  ).boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + OVERSHOOT_DISTANCE, {
    steps: 20,
  });
}

/** Resolves when the list has applied the drop, which remounts its rows. */
export async function dropRow(page) {
  const handleElement = await getDragHandle(page, 0).elementHandle();
  await page.mouse.up();
  await handleElement.waitForElementState("hidden");
}
