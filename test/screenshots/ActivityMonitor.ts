/** Longer than the animation of a sheet and the fade-in of a photo. */
const QUIET_PERIOD_MS = 500;
/** Ends the wait on a screen that polls. */
const MAX_PERIOD_COUNT = 10;

/** The timer runs in the page, so that a busy page gets more time. */
function waitForOnePeriod(page) {
  return page.evaluate(async (timeout) => {
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout }));
    await new Promise((resolve) => setTimeout(resolve, timeout));
  }, QUIET_PERIOD_MS);
}

/** Counts requests at the server, where those that a test holds in the browser never arrive. */
export class ActivityMonitor {
  startedCount = 0;
  finishedCount = 0;

  constructor(httpServer) {
    httpServer.on('request', (_request, response) => {
      this.startedCount++;
      response.on('close', () => this.finishedCount++);
    });
  }

  /** Waits for a whole period with no request in progress, photos included. */
  async waitUntilIdle(page) {
    for (let periodCount = 0; periodCount < MAX_PERIOD_COUNT; periodCount++) {
      const { finishedCount } = this;
      await waitForOnePeriod(page);
      if (this.startedCount === finishedCount) return;
    }
  }
}
