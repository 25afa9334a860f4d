/** The browser ignores `maxFontSizeMultiplier`, which keeps the `hero` variant at 104 px. */
const LARGE_TEXT_CSS = `
  html { text-size-adjust: 130% !important }
  [style*='font-size: 104px'] { text-size-adjust: 100% }
`;

function adoptStyleSheet(css) {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  document.adoptedStyleSheets.push(styleSheet);
}

/** Scales text as a phone's 130% font size does, now and after each reload. */
export async function emulateLargeText(page) {
  await page.addInitScript(adoptStyleSheet, LARGE_TEXT_CSS);
  await page.evaluate(adoptStyleSheet, LARGE_TEXT_CSS);
}
