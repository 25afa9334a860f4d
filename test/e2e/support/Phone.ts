import { expect } from '@playwright/test';

/** One rider's phone: the app in a browser page, with the controls of its fakes. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  /** Screens beneath the current one stay mounted, so every lookup is limited to what is visible. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getField(name) {
    return this.getByRole('textbox', name);
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A labelled figure, for example `Distance: 2.0 km`. */
  getFigure(name) {
    return this.getByRole('group', name);
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  tapDialogButton(name) {
    return this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  /** Sets fields of `PhoneState`, for example `{ isOnline: false }`. */
  setState(state) {
    return this.page.evaluate(
      (value) => void window.kelokPhone.services.status.setState(value),
      state,
    );
  }

  advanceTime(durationMs) {
    return this.page.evaluate(
      (value) => window.kelokPhone.services.clock.advanceTime(value),
      durationMs,
    );
  }

  /** Puts the phone at `fix`, so that a recording starts there. */
  moveTo(fix) {
    return this.page.evaluate((value) => {
      const { location, clock } = window.kelokPhone.services;
      return location.emitFixes([{ ...value, t: clock.now() }]);
    }, fix);
  }

  playTrack(fixes) {
    return this.page.evaluate(
      (track) => window.kelokPhone.trackPlayer.playTrack(track, 100),
      fixes,
    );
  }

  /** Waits for the socket and the first screen's data, so that no action races with the launch. */
  async waitUntilSynchronized() {
    await this.page.waitForFunction(() => {
      const { status, account, accountRuntime } =
        window.kelokPhone.runtime.session.store.getState();
      if (status !== 'signedIn' || !account.username) return true;
      const { realtime, queryClient } = accountRuntime;
      const hasMounted = queryClient.getQueriesData({ type: 'active' }).length > 0;
      return hasMounted && realtime.store.getState().isConnected && !queryClient.isFetching();
    });
  }

  /** The preview's disk is IndexedDB, so a write can end after a request that began later. */
  async waitForFile(path, expectedText) {
    const readText = (name) =>
      window.kelokPhone.runtime.session.store.getState().accountRuntime.files.readText(name);
    await expect
      .poll(() => this.page.evaluate(readText, path))
      .toEqual(expect.stringContaining(expectedText));
  }

  /** Kills the app and opens it at `path`; stored data survives. */
  async restartApp(path = '/') {
    await this.page.goto(path);
    await this.page.evaluate(() => window.kelokPhone.runtime.restoration);
  }
}
