import { startBrowser } from "./browser";

/** A fresh install for each test. A request beyond the preview, or an error on the page, fails it. */
export function withOwner(options) {
  const owner = {};
  let browser;
  beforeAll(async () => (browser = await startBrowser()));
  beforeEach(async () => Object.assign(owner, await browser.newOwner(options)));
  afterEach(async () => {
    await owner.leave();
    expect(owner.trouble).toEqual([]);
  });
  afterAll(() => browser.stop());
  return owner;
}
