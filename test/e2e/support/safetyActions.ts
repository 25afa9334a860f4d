/** Needs a ride that is recording. */
export async function simulateCrash({ page }) {
  await page.waitForFunction(() => window.kelokPhone.services.motion.isSampling);
  await page.evaluate(() => window.kelokPhone.services.motion.emitCrash());
}

/** Keeps the button pressed until `outcome` is visible. */
export async function holdButton(phone, name, outcome) {
  await phone.getButton(name).hover();
  await phone.page.mouse.down();
  await outcome.waitFor();
  await phone.page.mouse.up();
}

export function getSafetyOutputs({ page }) {
  return page.evaluate(() => window.kelokPhone.services.safetyOutputs.getState());
}
