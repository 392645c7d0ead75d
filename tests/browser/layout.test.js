import { COLORS, HERO, TINTS } from "../../src/assets/theme/colors";
import {
  READY_PHONE,
  WORKING_WEEK,
  WORK_LINE,
  berlin,
  monday,
  nights,
  nightsOn,
  override,
  period,
} from "../support/examples";
import { PHONES, tour } from "../support/tour";
import { withOwner } from "../support/withOwner";

/** Runs in the page. */
function findFaults(phone) {
  const frame = phone.getBoundingClientRect();
  const faults = frame.width === 360 ? [] : ["the phone is not 360 px wide"];
  for (const element of phone.querySelectorAll("div, h1, button, select")) {
    const box = element.getBoundingClientRect();
    if (box.width === 0) continue;
    const name = element.ariaLabel ?? element.textContent.slice(0, 40);
    const isText = element.firstChild?.nodeType === Node.TEXT_NODE;
    const sticksOut = box.left < frame.left || box.right > frame.right + 0.5;
    if (isText && (sticksOut || element.scrollWidth > element.clientWidth + 1))
      faults.push(`cut off: ${name}`);
    if (element.matches("button, select, [role=radio], [role=checkbox]")) {
      if (Math.min(box.width, box.height) < 47.5) faults.push(`too small to tap: ${name}`);
      if (!name) faults.push("a control has no name");
    }
  }

  const buttons = [...phone.querySelectorAll("button")].filter((each) => each.offsetWidth > 0);
  // A sheet that has just grown can bring the tap guard back, after the test has waited for it to go.
  const topAt = (x, y) =>
    document.elementsFromPoint(x, y).find((each) => each.dataset.testid !== "tap-guard");
  // A disabled button takes no pointer events, so the point falls on what holds it.
  const isOnTop = (button, [x, y]) =>
    (button.disabled ? button.parentElement : button).contains(topAt(x, y));
  const edgesOf = (button) => {
    const { left, right, top, bottom } = button.getBoundingClientRect();
    return [top + 2, bottom - 2].map((y) => [(left + right) / 2, y]);
  };
  // The footer or dialog in front is the last in the page.
  const front = [...phone.querySelectorAll("[data-testid=footer], [role=dialog]")].findLast(
    (each) => each.offsetWidth > 0,
  );
  if (front?.matches("[data-testid=footer]") && front.offsetHeight > 0.42 * frame.height)
    faults.push("the footer leaves too little room");
  const days = [...phone.querySelectorAll("[aria-label=Days] [role=checkbox]")];
  if (new Set(days.map((day) => day.offsetWidth)).size > 1) faults.push("days of unequal width");
  for (const button of buttons.filter((each) => front?.contains(each))) {
    if (!edgesOf(button).every((edge) => isOnTop(button, edge)))
      faults.push(`out of view: ${button.textContent}`);
  }
  return faults;
}

// What fits on the short phone with large text fits there with normal text too.
describe.each(["normal", "large", "long-names"])("on the %s phone", (name) => {
  const owner = withOwner(PHONES[name]);

  test("nothing is cut off or covered, and every control is named and 48 px or more", async () => {
    const faults = [];
    await tour(owner, async (screen) => {
      await owner.settled();
      faults.push(
        ...(await owner.phone.evaluate(findFaults)).map((fault) => `${screen}: ${fault}`),
      );
    });
    expect(faults).toEqual([]);
  });

  test("a toast comes to rest between the title and the footer", async () => {
    await owner.sees("Step 1 of 4");
    await owner.plant({ workLine: WORK_LINE, periods: WORKING_WEEK }, READY_PHONE);
    await owner.override("Open now", "For 1 hour");
    const found = await owner.page.waitForFunction(() => {
      const box = (selector) =>
        document.querySelector(`.phone ${selector}`)?.getBoundingClientRect();
      const [title, toast, footer] = ["h1", "[role=status]", "[data-testid=footer]"].map(box);
      return toast && Math.abs(footer.top - toast.bottom - 12) < 1 && toast.top - title.bottom;
    });
    expect(await found.jsonValue()).toBeGreaterThan(100);
  });
});

describe("Schedule", () => {
  const owner = withOwner();

  test("fits a five-day week of two periods a day, and its time zone, on 360×780", async () => {
    const periods = WORKING_WEEK.flatMap(({ weekday }) => [
      period(weekday, "09:00", "12:00"),
      period(weekday, "13:00", "17:00"),
    ]);
    await owner.startSetUp({ periods });
    await owner.open("Schedule");
    const frame = await owner.phone.boundingBox();
    const last = await owner.shown("time zone: Europe/Berlin").boundingBox();
    expect([frame.width, frame.height]).toEqual([360, 780]);
    expect(last.y + last.height).toBeLessThan(frame.y + frame.height);
  });
});

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test("every text colour has a contrast of 4.5 on its grounds", () => {
  const grounds = [COLORS.page, COLORS.card, COLORS.orangeWash];
  const pairs = [
    ...[COLORS.text, COLORS.textSoft, COLORS.orangeDark].flatMap((ink) =>
      grounds.map((ground) => [ink, ground]),
    ),
    ...Object.values(TINTS).map(({ ink, ground }) => [ink, ground]),
    ...Object.values(HERO).flatMap(({ ink, gradient }) => gradient.map((ground) => [ink, ground])),
    [COLORS.card, COLORS.danger],
  ];
  const tooFaint = pairs.filter((pair) => {
    const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
    return (light + 0.05) / (dark + 0.05) < 4.5;
  });
  expect(tooFaint).toEqual([]);
});

/** Waits until all of the message stands above the footer, and returns where it starts. */
async function inView(owner, text) {
  const message = await owner.shown(text).elementHandle();
  const isAbove = (element) =>
    element.getBoundingClientRect().bottom <
    [...document.querySelectorAll("[data-testid=footer]")].at(-1).getBoundingClientRect().top;
  await owner.page.waitForFunction(isAbove, message);
  return (await message.boundingBox()).y;
}

async function expectInSheet(owner, text) {
  const title = await owner
    .shown(/^Override\s*$/)
    .last()
    .boundingBox();
  expect(await inView(owner, text)).toBeGreaterThan(title.y + title.height);
}

const HOLIDAY = override("closed", berlin("2027-01-25T00:00"), { startsAt: monday("07:00") });

describe.each(["short", "large"])("on the %s phone, on holiday,", (name) => {
  const owner = withOwner(PHONES[name]);

  test.each([
    ["Open now", "Until cancelled", /^Ends “Closed/],
    ["Close now", "Until a chosen time", /^Replaces “Closed/],
  ])("what %s %s ends is in view with Confirm", async (button, end, warning) => {
    await owner.startSetUp({ overrides: [HOLIDAY] });
    await owner.tap(button);
    await owner.tap(end, "radio");
    await expectInSheet(owner, warning);
  });
});

describe.each(["short", "large"])("on the %s phone", (name) => {
  const owner = withOwner(PHONES[name]);

  test("a row with all three kinds of cost is in view with Confirm", async () => {
    const resting = override("closed", monday("08:30"), { startsAt: monday("07:30") });
    await owner.startSetUp({ overrides: [resting, override("open")] });
    await owner.tap("Close now");
    await owner.tap("For the rest of the day", "radio");
    await expectInSheet(owner, /^Skips Monday.*\sEnds “.*\s.* carries on/);
  });
});

describe("Home at 360×640", () => {
  const owner = withOwner(PHONES.short);

  test("shows its first link under two overrides", async () => {
    const opening = override("open", berlin("2027-01-05T00:00"), { startsAt: monday("07:00") });
    await owner.startSetUp({ overrides: [opening, HOLIDAY] });
    await owner.sees("Paused");
    const link = await owner.control(/^Schedule/).boundingBox();
    const footer = await owner.phone.getByTestId("footer").boundingBox();
    expect(link.y + link.height).toBeLessThan(footer.y);
  });
});

describe("with 200% text on a short phone", () => {
  const owner = withOwner(PHONES.large);

  test("a refused save shows its error and the field to correct together", async () => {
    await owner.startSetUp();
    await owner.open("Schedule");
    await owner.tap("Add hours on Monday");
    await owner.enterHours("10:00", "11:00");
    const top = await inView(owner, "Overlaps");
    const field = await owner.control("End", "combobox").boundingBox();
    expect(field.y).toBeGreaterThan(90);
    expect(field.y + field.height).toBeLessThan(top);
  });

  test("the editor's warning is in view, whole, beside Save", async () => {
    await owner.startSetUp({ periods: nightsOn(5) });
    await owner.open("Schedule");
    await owner.tap("Friday 22:00–06:00 next day");
    await owner.setTime("Start", "00:00");
    const warning = await owner.shown("Save removes the night").boundingBox();
    const footer = await owner.phone.getByTestId("footer").last().boundingBox();
    const save = await owner.control("Save").boundingBox();
    expect(warning.y).toBeGreaterThan(footer.y);
    expect(warning.y + warning.height).toBeLessThan(save.y);
  });

  test("a warning too long for the footer scrolls to its end, and leaves Save and the fields in reach", async () => {
    await owner.startSetUp({ periods: nights([1, 2, 3, 4, 6, 7], "19:30", "08:00") });
    await owner.open("Schedule");
    await owner.tap("Monday 19:30–08:00 next day");
    await owner.tap("Tick all 6 days with these hours");
    for (const day of ["Monday", "Friday"]) await owner.tap(day, "checkbox");
    await owner.setTime("Start", "20:00");
    await owner.setTime("End", "21:00");
    const warning = owner.shown(/^Save removes .* Sunday\.$/);
    await warning.evaluate((words) => words.scrollIntoView({ block: "end" }));
    const words = await warning.boundingBox();
    const save = await owner.control("Save").boundingBox();
    expect(words.y + words.height).toBeLessThan(save.y);
    await owner.control("End", "combobox").click({ trial: true });
    await owner.settled();
    expect(await owner.phone.evaluate(findFaults)).toEqual([]);
  });

  test("onboarding shows why both permissions are needed", async () => {
    await owner.tap("Continue");
    await owner.tap("Allow access");
    await owner.answer("Don't allow");
    await owner.answer("Don't allow");
    await inView(owner, "Without the phone permission");
    const footer = await owner.phone.getByTestId("footer").boundingBox();
    expect(footer.y).toBeGreaterThan(380);
  });
});
