import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

import { encodeScenario, type Scenario } from '@/dev/scenario';

const LONG_PRESS_MS = 800;

/** One simulated phone in the browser preview. */
export class Phone {
  /** The app, inside the phone's frame. */
  readonly app: FrameLocator;
  readonly panel: Locator;
  readonly screen: Locator;
  readonly sharedMessages: Locator;
  readonly openedUrls: Locator;

  constructor(readonly page: Page) {
    this.app = page.frameLocator('iframe');
    this.panel = page.getByRole('complementary', { name: 'Device controls' });
    this.screen = page.getByRole('main');
    this.sharedMessages = this.getPanelSection('Shared').getByRole('listitem');
    this.openedUrls = this.getPanelSection('Handed off').getByRole('listitem');
  }

  async launchApp(scenario: Scenario) {
    await this.page.goto(`/preview.html${encodeScenario(scenario)}`);
    await expect(this.app.getByRole('button').first()).toBeVisible({ timeout: 60_000 });
  }

  /** Keeps the app's data and the panel's settings, and applies `scenario` on top. */
  async restartApp(scenario: Scenario = {}) {
    await this.page.goto('about:blank');
    await this.launchApp(scenario);
  }

  getPanelSection(title: string) {
    return this.panel.getByRole('region', { name: title, exact: true });
  }

  /** For example `selectOption('Connection', 'offline')`. */
  async selectOption(label: string, option: string) {
    await this.panel
      .getByRole('radiogroup', { name: label, exact: true })
      .getByRole('radio', { name: option, exact: true })
      // A real click would take the focus from the app.
      .dispatchEvent('click');
  }

  async pressPanelButton(label: string) {
    await this.panel.getByRole('button', { name: label, exact: true }).click();
  }

  /** `x` and `y` are in dp from the top left corner of the screen. */
  async longPressScreen(x: number, y: number) {
    await this.screen.click({ position: { x, y }, delay: LONG_PRESS_MS });
  }

  async waitForMaps() {
    await expect(this.app.locator('[data-idle="false"]:visible')).toHaveCount(0);
  }
}
