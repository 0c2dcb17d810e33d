import { expect } from '@playwright/test';
import { TEST_ENVIRONMENT } from '../../../dev/environments';
import { FIXTURE_PASSWORD } from '../../../dev/fixtures/accounts';
import { readLatestCode } from '../../support/inbox';

const LONG_PRESS_MS = 900;

const isServerUrl = ({ port }) => Number(port) !== TEST_ENVIRONMENT.ports.web;

/** Operates one browser window as a user would. Locators skip the screens beneath the top one. */
export class AppDriver {
  constructor(readonly page) {}

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getMessage(text) {
    return this.getByTestId('message').filter({ has: this.page.getByText(text, { exact: true }) });
  }

  tapButton(name) {
    return this.getByRole('button', name).click();
  }

  tapTab(name) {
    return this.getByRole('tab', new RegExp(`^${name}`)).click();
  }

  /** Taps a button in the open sheet or dialog, and waits until that has closed. */
  async tapAndClose(name) {
    const button = this.page.getByRole('dialog').getByRole('button', { name, exact: true });
    await button.click();
    await expect(button).toBeHidden();
  }

  fillField(label, text) {
    return this.getByRole('textbox', label).fill(text);
  }

  /** `navigator.onLine` follows `setOffline` across reloads, whatever network the machine has. */
  async launchApp() {
    await this.page.addInitScript(() =>
      Object.defineProperty(navigator, 'onLine', {
        get: () => sessionStorage.isOffline !== 'true',
      }),
    );
    await this.page.goto('/');
  }

  async restartApp() {
    await this.endListeners();
    await this.page.evaluate(() => sessionStorage.clear());
    await this.page.reload();
  }

  async closeApp() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.endListeners();
    await this.page.context().close();
  }

  /** The emulator otherwise keeps buffering results for the abandoned connection. */
  private async endListeners() {
    await this.reportConnectivity(true);
    await this.page.waitForTimeout(200);
  }

  /** The app's own files stay available, as they do on a phone. */
  async setOffline(isOffline) {
    if (!isOffline) await this.page.unroute(isServerUrl);
    await this.reportConnectivity(isOffline);
    if (isOffline) await this.page.route(isServerUrl, (route) => route.abort());
  }

  private reportConnectivity(isOffline) {
    return this.page.evaluate((value) => {
      sessionStorage.isOffline = value;
      dispatchEvent(new Event(value ? 'offline' : 'online'));
    }, isOffline);
  }

  async signInWithPassword(email, password = FIXTURE_PASSWORD) {
    await this.tapButton('Sign in with a password');
    await this.fillField('Email', email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.tapButton('Sign in');
  }

  async signInWithCode(email) {
    await this.tapButton('Continue with email');
    await this.fillField('Email', email);
    await this.tapButton('Send code');
    await expect(this.getByText('Check your email')).toBeVisible();
    await this.fillField('6-digit code', await readLatestCode(email));
    await this.tapButton('Sign in');
  }

  async completeProfile(displayName) {
    await this.fillField('Name', displayName);
    await this.getByRole('checkbox', 'I accept the terms of use').click();
    await this.tapButton('Continue');
  }

  async signOut() {
    await this.tapTab('Profile');
    await this.tapButton('Sign out');
    await this.tapAndClose('Sign out now');
  }

  async openGroup({ name }) {
    await this.tapButton(new RegExp(`^${name},`));
    await expect(this.getByRole('tablist', 'Chat tabs')).toBeVisible();
  }

  async openGroupSetting(title) {
    await this.tapButton('Group settings');
    await this.tapButton(new RegExp(`^${title}`));
  }

  async sendMessage(text, label = 'Message') {
    await this.fillField(label, text);
    await this.tapButton('Send');
  }

  async longPressMessage(text) {
    await this.getMessage(text)
      .getByTestId('message-body')
      .click({ delay: LONG_PRESS_MS, position: { x: 8, y: 20 } });
  }

  /** The texts of the mounted rows, top to bottom. Recycling makes DOM order meaningless. */
  readTexts(testId = 'message-body') {
    return this.getByTestId(testId).evaluateAll((elements) =>
      elements
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((element) => element.innerText),
    );
  }

  expectMessages(texts) {
    return expect.poll(() => this.readTexts()).toEqual(texts);
  }

  /** Waits for spinners to go and for sheets to finish sliding. */
  async waitUntilSettled() {
    await this.page.waitForTimeout(300);
    await expect(this.page.locator('[role=progressbar]:visible')).toHaveCount(0);
    await this.page.waitForTimeout(400);
  }

  async scrollBy(deltaY) {
    await this.page.mouse.move(160, 450);
    await this.page.mouse.wheel(0, deltaY);
  }

  async scrollUntilVisible(locator, deltaY) {
    await expect(async () => {
      await this.scrollBy(deltaY);
      await expect(locator).toBeInViewport({ timeout: 150 });
    }).toPass({ intervals: [0], timeout: 60_000 });
  }
}
