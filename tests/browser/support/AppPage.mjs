import { expect } from '@playwright/test';

/** Runs in the page, and collects the text of each alert that shows from now on. */
function watchAlerts() {
  const shown = new Set();
  new MutationObserver(() => {
    for (const alert of document.querySelectorAll('[role=alert]')) {
      if (alert.checkVisibility()) shown.add(alert.textContent);
    }
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
  return shown;
}

/** The app as a user handles it. Screens that lie under the one in front are never matched. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  role(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.role('button', name);
  }

  #inFront(locator) {
    return locator.and(this.page.locator(':not([aria-hidden=true] *)')).filter({ visible: true });
  }

  text(text) {
    return this.#inFront(this.page.getByText(text));
  }

  /** The text of a figure such as Distance. */
  figure(label) {
    return this.role('group', new RegExp(`^${label}: `)).locator('> :first-child');
  }

  get map() {
    return this.#inFront(this.page.getByTestId('map'));
  }

  /** The lines of one colour on the map. */
  lines(color) {
    return this.map.locator(`.leaflet-pane > svg path[stroke="${color}"]`);
  }

  /** Where on the screen the middle of something is, once it has come to rest. */
  async pointOn(locator) {
    await (await locator.elementHandle()).waitForElementState('stable');
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  pinPoint(label) {
    return this.pointOn(this.map.getByLabel(label, { exact: true }));
  }

  async drag(from, to) {
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    await this.page.mouse.move(to.x, to.y, { steps: 15 });
    await this.page.mouse.up();
  }

  /** A notice shows for three seconds, which a busy machine may spend between two looks. */
  async expectNotice(text, cause, options) {
    const shown = await this.page.evaluateHandle(watchAlerts);
    await cause();
    await expect.poll(() => shown.evaluate((texts) => [...texts]), options).toContain(text);
  }

  /** A long press on the map, held until the point's sheet opens. */
  async holdMap(x, y) {
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await expect(this.role('heading', 'Map point')).toBeVisible();
    await this.page.mouse.up();
  }

  async goBack() {
    await this.#inFront(this.page.getByLabel(/back$/i)).last().click();
  }

  /** Presses a button that opens the file chooser, and chooses a file. */
  async chooseFile(button, file) {
    const choosing = this.page.waitForEvent('filechooser');
    await this.button(button).click();
    await (await choosing).setFiles(file);
  }

  async openTab(name) {
    await this.role('tab', name).click();
  }

  /** Searches on the screen in front, and picks the first place whose name starts with `name`. */
  async pickPlace(name) {
    await this.button(/^Search /).click();
    await this.page.getByRole('searchbox').fill(name);
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .first()
      .click();
  }

  /** Opens the planner and adds places by name. */
  async plan(...names) {
    await this.button('Plan').click();
    for (const name of names) await this.pickPlace(name);
    await expect(this.button('Save')).toBeEnabled();
  }

  async savePlan(name) {
    await this.button('Save').click();
    await this.role('textbox', 'Name').fill(name);
    await this.expectNotice('Saved to your library.', () => this.button('Save route').click());
  }

  async restart() {
    await this.page.reload();
    await expect(this.map).toBeVisible();
  }

  /** Resolves when the map has drawn every tile that it asked for. */
  async tilesDrawn() {
    await expect(this.map.locator('.leaflet-tile').first()).toBeAttached();
    await expect(this.map.locator('.leaflet-tile:not([style*="opacity: 1;"])')).toHaveCount(0);
  }
}
