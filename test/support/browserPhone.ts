import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { addresses, PASSWORD } from './standIns';

type Name = string | RegExp;

// The browser itself reports each failed request, and Firestore that it is offline. Both are provoked on purpose.
const PROVOKED =
  /^Failed to load resource|Could not reach Cloud Firestore backend|RPC_ERROR HTTP error has no status/;
// Firestore probes for a network when its listener drops. The browser resolves no outside name, so it goes nowhere.
const ALLOWED = /^(blob:|data:|http:\/\/(localhost|127\.0\.0\.1):)|\/images\/cleardot\.gif/;

/** The app in Chromium at phone size, driven by what a seller sees. */
export class BrowserPhone {
  /** Console errors, and requests that left the machine. */
  readonly faults: string[] = [];
  readonly page: Page;
  taps = 0;

  constructor(page: Page) {
    this.page = page;
    page.setDefaultTimeout(30_000);
    page.on('pageerror', (error) => this.faults.push(error.stack || String(error)));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && !PROVOKED.test(message.text()) && this.faults.push(message.text()),
    );
    page.on('request', (request) => ALLOWED.test(request.url()) || this.faults.push(request.url()));
  }

  static async open(browser: Browser, options: BrowserContextOptions = {}, path = '') {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      permissions: ['camera'],
      reducedMotion: 'reduce',
      ...options,
    });
    const phone = new BrowserPhone(await context.newPage());
    await phone.page.goto(addresses.app + path);
    return phone;
  }

  role = (role: Parameters<Page['getByRole']>[0], name?: Name) =>
    this.page.getByRole(role, { name, exact: true });
  button = (name: Name) => this.role('button', name);
  field = (name: Name) => this.role('textbox', name);
  text = (text: Name) => this.page.getByText(text).filter({ visible: true });
  part = (testId: string) => this.page.getByTestId(testId).filter({ visible: true });
  rows = (hasText?: Name) => this.part('item-row').filter({ hasText });

  async see(...texts: Name[]) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible({ timeout: 30_000 });
  }

  async tap(...names: Name[]) {
    for (const name of names)
      await this.button(name).or(this.role('radio', name)).or(this.role('switch', name)).click();
    this.taps += names.length;
  }

  /** Taps a disabled button, which must say why. */
  async tapDisabled(name: Name, why: Name) {
    await expect(this.button(name)).toBeDisabled();
    await expect(async () => {
      await this.button(name).locator('..').click();
      await expect(this.role('status')).toContainText(why, { timeout: 500 });
    }).toPass({ timeout: 20_000 });
  }

  async fill(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  async signIn(email: string, password = PASSWORD) {
    await this.fill({ 'E-mail': email, Password: password });
    await this.tap('Sign in');
    await expect(this.role('heading', 'Batches')).toBeVisible({ timeout: 30_000 });
  }

  tab = (name: string) => this.role('tab', name).click();
  openBatch = (name = 'Shelf A') => this.tap(new RegExp(`^${name} [\\d]+ items?`));

  async newBatch(name = 'Shelf A') {
    await this.tap('New batch');
    await this.fill({ 'Batch name': name });
    await this.tap('Create');
  }

  async openScanner() {
    await this.tap('Scan');
    await expect(this.button(/^Take a photo/)).toBeEnabled({ timeout: 30_000 });
  }

  /** As a keyboard-style scanner sends them. */
  async sendKeys(...codes: string[]) {
    await expect(this.field(/Bluetooth|Type the code/)).toBeFocused();
    for (const code of codes) await this.page.keyboard.type(`${code}\n`);
  }

  async pickFiles(button: Name, files: { name: string; mimeType: string; buffer: Buffer }[] | string[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(files);
  }

  async download(button: Name = /^Export \d+ item/) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
  }

  /** From Settings, goes through a stand-in's consent page. */
  async connect(button: Name, account: string, answer: 'Agree' | 'Not now' | 'close' = 'Agree') {
    const [popup] = await Promise.all([this.page.waitForEvent('popup'), this.tap(button)]);
    await popup.getByLabel('Account').fill(account);
    await (answer === 'close'
      ? popup.close()
      : popup.getByRole('button', { name: answer }).click({ noWaitAfter: true }));
    await this.see(answer === 'Agree' ? 'is connected.' : 'was not connected.');
  }

  setOffline = (offline: boolean) => this.page.context().setOffline(offline);

  /** A phone has the app's own files even with no signal. */
  async restart() {
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.route(`${addresses.app}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.reload();
    await expect(this.role('heading', 'Batches')).toBeVisible({ timeout: 30_000 });
  }

  async checkAccess() {
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(
      serious.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 300)}`),
      ),
    ).toEqual([]);
  }

  async close() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.context().close();
    expect(this.faults).toEqual([]);
  }
}
