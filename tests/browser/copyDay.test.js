import { period } from "../support/examples";
import { PHONES } from "../support/tour";
import { withOwner } from "../support/withOwner";

describe.each(["normal", "short", "large"])("Copy day on the %s phone", (name) => {
  const owner = withOwner(PHONES[name]);

  beforeEach(async () => {
    await owner.startSetUp({ periods: [period(1, "18:00", "24:00"), period(4, "00:00", "08:00")] });
    await owner.open("Schedule");
    await owner.tap("Copy day to… (Monday)");
    await owner.sees("Copy Monday to…");
    await owner.settled();
  });

  test("moves no row when a tick brings a warning, or takes it away", async () => {
    const place = () => owner.control("Wednesday", "checkbox").boundingBox();
    const before = await place();
    await owner.tap("Wednesday", "checkbox");
    await owner.sees("This makes one night");
    expect(await place()).toEqual(before);
    await owner.settled();
    await owner.page.mouse.click(before.x + 20, before.y + 5);
    await owner.seesNo("This makes one night");
    expect(await place()).toEqual(before);
  });

  test("covers the whole of the title behind it", async () => {
    const title = await owner.phone.locator("h1", { hasText: "Schedule" }).boundingBox();
    const sheet = await owner.phone.getByTestId("sheet").boundingBox();
    expect(sheet.y).toBeLessThanOrEqual(title.y);
  });

  test("has the last copy's toast above its button", async () => {
    await owner.tap("Tuesday", "checkbox");
    await owner.settled();
    // This runs in the page, so that a slow machine does not outlast the toast.
    const gap = await owner.control("Copy").evaluate(async (copy) => {
      const find = (selector) => [...document.querySelectorAll(`.phone ${selector}`)].at(-1);
      const wait = (millis) => new Promise((done) => setTimeout(done, millis));
      copy.click();
      while (!find("[role=status]") || copy.isConnected) await wait(10);
      find("[aria-label='Copy day to… (Monday)']").click();
      let last;
      for (let toast; (toast = find("[role=status]")); await wait(50)) {
        last =
          find("[data-testid=footer]").getBoundingClientRect().top -
          toast.getBoundingClientRect().bottom;
      }
      return last;
    });
    expect(gap).toBeGreaterThan(0);
  });
});
