/** Taps the button named `buttonName`, and picks a file that holds `content`. */
export async function importFile(phone, content, buttonName = 'Import a GPX file') {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(buttonName);
  await (
    await fileChooser
  ).setFiles({
    name: 'SUNDAY.GPX',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Drags the map with `testId` so that it shows what lies further north. */
export async function dragMapDown({ page }, testId, distance) {
  const { x, y, height } = await page.getByTestId(testId).boundingBox();
  await page.mouse.move(x + 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 30, y + height / 2 + distance, { steps: 20 });
  await page.mouse.up();
}

export async function waitForSharedItem({ page }) {
  const item = await page.waitForFunction(() =>
    window.kelokPhone.services.shareSheet.store.getState().items.at(-1),
  );
  return item.jsonValue();
}
