import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

/** The app as a user meets it: controls by role and Turkish name. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly url: string
  ) {}

  open = (path = '') => this.page.goto(`${this.url}/${path}`);

  button = (name: Name, within: Page | Locator = this.page) =>
    within.getByRole('button', { name, exact: true });
  field = (name: Name) => this.page.getByRole('textbox', { name, exact: true });
  option = (name: Name) => this.page.getByRole('radio', { name, exact: true }).last();
  toggle = (name: Name) => this.page.getByRole('switch', { name, exact: true });
  heading = (name: Name) => this.page.getByRole('heading', { name, exact: true });
  card = (name: Name) => this.page.getByRole('group', { name, exact: true });
  text = (text: Name) => this.page.getByText(text, { exact: true }).filter({ visible: true });
  /** A row of a list, by the words it starts with. */
  row = (title: string) =>
    this.button(new RegExp(`^${title.replace(/[^\p{L}\d ]/gu, '\\$&')}( |$)`));
  figure = (id: string) => this.page.getByTestId(id);
  sheet = () => this.page.getByRole('dialog');
  toast = () => this.page.getByRole('status');
  alert = () => this.page.getByRole('alert');

  tap = (name: Name) => this.button(name).click();
  choose = (name: Name) => this.option(name).click();
  fill = (name: Name, text: string) => this.field(name).fill(text);
  /** Taps a button in the sheet that is open. */
  answer = (name: Name) => this.button(name, this.sheet()).click();
  tab = (name: string) => this.page.getByRole('tab', { name }).click();
  back = () => this.tap('Geri');

  /** Opens one of the rows under Diğer. */
  async more(name: string) {
    await this.tab('Diğer');
    await this.tap(name);
  }

  /** Types a date into the form's date field with this label. */
  async typeDate(label: string, text: string) {
    await this.button(/^Tarih seç/, this.card(label)).click();
    await this.sheet().getByRole('textbox').fill(text);
    await this.answer('Tamam');
  }

  /** Taps Kaydet and waits for the form to close. */
  async save() {
    await this.tap('Kaydet');
    await expect(this.button('Kaydet')).toBeHidden();
  }

  /** Sends the app to the background, moves the device's clock to `until`, and comes back. */
  async leaveUntil(until: string | number) {
    const setVisibility = (state: string) =>
      this.page.evaluate(value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, state);
    await setVisibility('hidden');
    await this.page.clock.setSystemTime(until);
    await setVisibility('visible');
  }
}
