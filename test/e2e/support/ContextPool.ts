/** A document on the preview's origin that does not load the app. */
export const BLANK_PATH = '/blank.html';

/** Runs in the browser. The database and store names are the defaults of idb-keyval. */
async function replaceStorage({ stores = {}, files = {} }) {
  const getResult = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });

  // This waits until the previous page has ended, so that page cannot write afterwards.
  await getResult(indexedDB.deleteDatabase('keyval-store'));
  const openRequest = indexedDB.open('keyval-store');
  openRequest.onupgradeneeded = () => {
    const store = openRequest.result.createObjectStore('keyval');
    for (const [path, value] of Object.entries(files)) store.put(JSON.stringify(value), path);
  };
  (await getResult(openRequest)).close();

  localStorage.clear();
  for (const [name, value] of Object.entries(stores)) {
    localStorage.setItem(name, JSON.stringify(value));
  }
}

/**
 * Opens new pages with new storage in browser contexts that outlive a test. Each page is a popup of
 * its context's blank page, whose renderer process keeps the compiled bundle between tests.
 */
export class ContextPool {
  slots = [];

  constructor(browser) {
    this.browser = browser;
  }

  /** Pages that are open at the same time have separate contexts. */
  async openPage(contextOptions, storage) {
    const { blankPage } = await this.acquireSlot(contextOptions);
    await blankPage.evaluate(replaceStorage, storage);
    const [page] = await Promise.all([
      blankPage.waitForEvent('popup'),
      blankPage.evaluate(() => void window.open()),
    ]);
    return page;
  }

  async closePages() {
    for (const slot of this.slots) {
      const pages = slot.context.pages().filter((page) => page !== slot.blankPage);
      await Promise.all(pages.map((page) => page.close()));
      slot.isInUse = false;
    }
  }

  async acquireSlot(contextOptions) {
    const optionsJson = JSON.stringify(contextOptions);
    const freeSlot = this.slots.find((slot) => !slot.isInUse && slot.optionsJson === optionsJson);
    if (freeSlot) {
      freeSlot.isInUse = true;
      return freeSlot;
    }
    const context = await this.browser.newContext(contextOptions);
    const blankPage = await context.newPage();
    await blankPage.goto(BLANK_PATH);
    const slot = { context, blankPage, optionsJson, isInUse: true };
    this.slots.push(slot);
    return slot;
  }
}
