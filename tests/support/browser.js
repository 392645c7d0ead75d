import { launchChromium } from "../../scripts/lib/chromium";
import { servePreview } from "../../scripts/lib/preview";
import { serialiseRecord, storageKey } from "../../src/rules/storage/records";
import { ONBOARDED, READY_PHONE, WORKING_WEEK, WORK_LINE } from "./examples";

const MONDAY_MORNING = "2027-01-04T08:00";

/** Someone holding the stand-in phone. Everything goes through the screens and the panel. */
function ownerOf(page) {
  const phone = page.getByRole("main", { name: "Phone" });
  const panel = page.getByRole("complementary");
  const control = (name, role = "button") => phone.getByRole(role, { name, exact: true });
  const shown = (text) => phone.getByText(text).filter({ visible: true });

  const owner = {
    page,
    phone,
    panel,
    control,
    shown,

    /** Waits until the app takes presses again. */
    settled: () => page.waitForFunction(() => !document.querySelector("[data-testid=tap-guard]")),

    async tap(name, role) {
      await control(name, role).last().waitFor();
      await owner.settled();
      await control(name, role).last().click();
    },

    sees: (text) => shown(text).first().waitFor(),
    seesNo: (text) => shown(text).first().waitFor({ state: "hidden" }),
    setTime: (field, label) => control(field, "combobox").selectOption({ label }),
    flip: (label) => panel.getByLabel(label).click(),
    setFault: (label) => panel.getByLabel("Fault").selectOption({ label }),
    press: (name) => panel.getByRole("button", { name }).click(),

    /** Waits until the part with this test id matches. */
    reads: (testId, pattern) =>
      phone.getByTestId(testId).filter({ hasText: pattern, visible: true }).first().waitFor(),

    /** Taps a menu row by its label. */
    open: (label) => owner.tap(new RegExp(`^${label}`)),

    async answer(option) {
      const dialog = page.getByRole("dialog", { name: "Android" });
      await dialog.getByRole("button", { name: option, exact: true }).click();
    },

    async setClock(local) {
      await panel.getByLabel("Date and time").fill(local);
      await owner.press("Set clock");
    },

    /** Resolves to what the panel says happened. */
    async ring(line) {
      await owner.press(`Ring ${line} SIM`);
      return panel.getByLabel("Last call").filter({ hasNotText: "Calling…" }).textContent();
    },

    /** Ends on the SIM Picker. */
    async onboard() {
      await owner.tap("Continue");
      await owner.tap("Allow access");
      await owner.answer("Allow");
      await owner.answer("Allow");
      await owner.tap("Turn on screening");
      await owner.answer("Set as default");
      await owner.sees("Which SIM is for work?");
    },

    async enterHours(start, end) {
      await owner.setTime("Start", start);
      await owner.setTime("End", end);
      await owner.tap("Save");
    },

    /** Ends on Home, with the eSIM open Monday to Friday from 09:00. */
    async setUp(end = "17:00") {
      await owner.onboard();
      await owner.tap(/Slot 2/);
      await owner.tap("Add hours");
      await owner.enterHours("09:00", end);
      await owner.reads("status", "Business");
    },

    /** An everyday override: the button, an end, Confirm. */
    async override(button, end) {
      await owner.tap(button);
      await owner.tap(end, "radio");
      await owner.tap("Confirm");
    },

    async pickTone(line, title) {
      await owner.tap(new RegExp(`^${line} `));
      await owner.answer(title);
      if (!(await panel.getByLabel("Notifications").isChecked())) await owner.answer("Allow");
    },

    async chooseTone(line, title) {
      await owner.pickTone(line, title);
      await owner.tap("Yes, save it");
      await owner.reads(`tone-${line.toLowerCase()}`, title);
    },

    stored: async (key) =>
      (await page.evaluate((name) => JSON.parse(localStorage[name] ?? "{}"), storageKey(key))).data,

    /** Stores records and lays `state` over the stand-in's, then starts the app again. */
    async plant(records, state) {
      const texts = Object.entries(records).map(([key, value]) => [
        storageKey(key),
        serialiseRecord(key, value),
      ]);
      await page.evaluate(
        ([items, changes]) => {
          for (const [key, text] of items) localStorage[key] = text;
          localStorage.standInPhone = JSON.stringify({
            ...JSON.parse(localStorage.standInPhone),
            ...changes,
          });
        },
        [texts, state],
      );
      await page.reload();
    },

    /** As `setUp`, without the taps. */
    async startSetUp(records) {
      await owner.sees("Step 1 of 4");
      await owner.plant(
        { workLine: WORK_LINE, periods: WORKING_WEEK, appState: ONBOARDED, ...records },
        READY_PHONE,
      );
      await owner.reads("status", "Business");
    },

    async callAt(local, line) {
      await owner.setClock(local);
      return owner.ring(line);
    },

    async activity() {
      await owner.open("Activity");
      await owner.control("All", "radio").waitFor();
      const rows = await phone.getByTestId("call").allTextContents();
      await owner.tap("Back");
      return rows;
    },
  };
  return owner;
}

/** Serves the preview, unless `url` names one that is running, and starts Chromium. */
export async function startBrowser(url) {
  const preview = url ? { url } : await servePreview(0);
  const browser = await launchChromium();

  /** A fresh install, on a Monday morning. `phone` is laid over the stand-in's first state. */
  async function newOwner({ phone, ...options } = {}) {
    const context = await browser.newContext({
      viewport: { width: 900, height: 820 },
      timezoneId: "Europe/Berlin",
      ...options,
    });
    const page = await context.newPage();
    page.setDefaultTimeout(15_000);

    const trouble = [];
    context.on("request", (request) => {
      if (!request.url().startsWith(preview.url)) trouble.push(`Request to ${request.url()}`);
    });
    page.on("pageerror", (error) => trouble.push(error.message));
    page.on("console", (message) => message.type() === "error" && trouble.push(message.text()));

    await page.addInitScript(
      (state) => (localStorage.standInPhone ??= state),
      JSON.stringify(phone ?? {}),
    );
    await page.goto(preview.url);
    const owner = { ...ownerOf(page), trouble, leave: () => context.close() };
    await owner.setClock(MONDAY_MORNING);
    return owner;
  }

  async function stop() {
    await browser.close();
    preview.server?.close();
  }

  return { newOwner, stop };
}
