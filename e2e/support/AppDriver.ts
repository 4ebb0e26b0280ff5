import type {Language} from '@okolica/core/language';
import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {createI18n} from '@/i18n/createI18n';

import {PREVIEW_CONFIG_PATH} from '../../dev/preview/PreviewConfig';
import {MapDriver} from './MapDriver';

/** Drives the preview by touch, as a phone-sized window with a phone's safe areas. */
export class AppDriver {
  readonly map: MapDriver;
  /** The app's texts in the language of the test. */
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
    language: Language,
  ) {
    this.map = new MapDriver(page);
    this.t = createI18n(language).t;
  }

  /** Launches the app, killing it first if it runs. Storage and device state are kept. */
  async launch(): Promise<void> {
    await this.page.goto(`${this.previewUrl}?systemBars`);
    await this.map.getInstance();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  /** Only visible text: the screens under the topmost one stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  async tapButton(name: string | RegExp): Promise<void> {
    // A dialog comes last in the document and covers a button of the same name.
    await this.getButton(name).last().tap();
  }

  async tapTab(name: string | RegExp): Promise<void> {
    await this.page.getByRole('tab', {name}).tap();
  }

  /** Sets a property of the simulated phone (see `createDeviceState`), before or after the launch. */
  async setDeviceState(name: string, value: unknown): Promise<void> {
    await this.writeLocalStorage({[`device/${name}`]: JSON.stringify(value)});
  }

  async getDeviceState(name: string): Promise<unknown> {
    return JSON.parse(
      await this.page.evaluate(
        key => localStorage.getItem(key) ?? 'null',
        `device/${name}`,
      ),
    ) as unknown;
  }

  /** Writes each value as JSON to the user storage. Call it before `launch`. */
  async seedUserStorage(values: Record<string, unknown>): Promise<void> {
    await this.writeLocalStorage(
      Object.fromEntries(
        Object.entries(values).map(([key, value]) => [
          `user/${key}`,
          JSON.stringify(value),
        ]),
      ),
    );
  }

  private async writeLocalStorage(
    values: Record<string, string>,
  ): Promise<void> {
    if (this.page.url() === 'about:blank') {
      // localStorage needs a document of the preview's origin.
      await this.page.goto(new URL(PREVIEW_CONFIG_PATH, this.previewUrl).href);
    }
    await this.page.evaluate(entries => {
      for (const [key, value] of entries) {
        localStorage.setItem(key, value);
        window.dispatchEvent(new StorageEvent('storage', {key}));
      }
    }, Object.entries(values));
  }
}
