import { withOwner } from "../support/withOwner";

const owner = withOwner();

const stored = (key) => owner.page.evaluate((name) => JSON.parse(localStorage[name]), key);

const callAt = (time, line) => owner.callAt(`2027-01-04T${time}`, line);

test("acceptance 1: a fresh install shows onboarding, then Choose work SIM", async () => {
  await owner.sees("Give your work number working hours");
  await owner.onboard();
  await owner.tap("Choose later");
  await owner.sees("Choose work SIM");
  await owner.page.reload();
  await owner.sees("Choose work SIM");
  expect(await owner.shown("Step 1 of 4").count()).toBe(0);
});

test("acceptance 2: picking slot 2 shows the eSIM badge on Home", async () => {
  await owner.onboard();
  await owner.sees("Slot 1 · Home Mobile · ends in 0117");
  await owner.tap(/Slot 2/);
  await owner.tap("Go on without hours");
  await owner.reads("status", /Business.*eSIM.*Slot 2/);
  expect((await stored("workLine:workLine")).data).toMatchObject({ isEsim: true, iccIdHash: null });
});

test("acceptance 6: an overlap blocks the save", async () => {
  await owner.setUp("12:00");
  await owner.open("Schedule");
  await owner.tap("Add hours on Monday");
  await owner.enterHours("11:00", "13:00");
  await owner.sees("Overlaps 09:00–12:00");
  await owner.tap("Back");
  await owner.tap("Discard");
  await owner.sees("time zone");
  expect(await owner.control(/^Monday \d/).allTextContents()).toEqual(["09:00–12:00"]);
});

describe("with the eSIM open on Monday 09:00–17:00", () => {
  beforeEach(() => owner.setUp());

  test("acceptance 3: a work call at 10:00 rings", async () => {
    expect(await callAt("10:00", "work")).toMatch(/^Rang.*allowed\/scheduleOpen/);
    expect(await owner.activity()).toEqual([
      "Caller •••142Allowed10:00 · Work line · Within working hours",
    ]);
  });

  test("acceptance 4: a work call at 18:00 is rejected", async () => {
    expect(await callAt("18:00", "work")).toMatch(/^Rejected.*rejected\/scheduleClosed/);
    expect(await owner.activity()).toEqual([
      "Caller •••142Rejected18:00 · Work line · Outside working hours",
    ]);
  });

  test("acceptance 5: a private call at 18:00 rings", async () => {
    expect(await callAt("18:00", "private")).toMatch(/^Rang with the system ringtone.*notWorkLine/);
    expect(await owner.activity()).toEqual([
      "Private callAllowed18:00 · Private line · Always rings",
    ]);
  });

  test("acceptance 7: open for 1 hour, then closed again", async () => {
    await owner.setClock("2027-01-04T18:00");
    await owner.override("Open now", "For 1 hour");
    await owner.reads("status", /Override.*Open.*Closes at 19:00/);
    expect(await owner.ring("work")).toMatch(/^Rang.*overrideOpen/);
    await owner.press("+1 hour");
    await owner.reads("status", /Schedule.*Closed/);
    expect(await owner.ring("work")).toMatch(/^Rejected.*scheduleClosed/);
  });

  test("acceptance 8: with the work SIM removed the call rings, and Home and Health say so", async () => {
    await owner.flip("Slot 2");
    expect(await callAt("18:00", "private")).toMatch(/^Rang.*failSafeAllowed\/unknownSim/);
    await owner.reads("status", /Fail-safe.*Open.*Work SIM missing/);
    await owner.open("Health");
    await owner.reads("check-workSim", /Fail.*Work SIM missing/);
  });

  test("acceptance 9: after a reboot a call is rejected without opening the app", async () => {
    await owner.setClock("2027-01-04T18:00");
    await owner.press("Reboot");
    await owner.sees("The app is not running");
    expect(await owner.ring("work")).toMatch(/^Rejected/);
    await owner.answer("Unlock and open Work Line");
    await owner.open("Health");
    await owner.reads("check-bootRecovery", /Pass.*Recovered at 18:00/);
    expect((await stored("workLine:appState")).data.lastBootRecoveryAt).toBeGreaterThan(0);
  });

  test("acceptance 10: each line rings with its own tone", async () => {
    await owner.open("Ringtones");
    await owner.chooseTone("Work", "Office bell");
    expect(await callAt("10:00", "work")).toMatch(/^Rang with Office bell/);
    expect(await owner.ring("private")).toMatch(/^Rang with the system ringtone/);
    await owner.chooseTone("Private", "Marimba");
    expect(await owner.ring("private")).toMatch(/^Rang with Marimba/);
    await owner.flip("Do Not Disturb");
    expect(await owner.ring("work")).toMatch(/^Rang with the system ringtone/);
  });

  test("acceptance 11: the report is shown in full, and stays until Share", async () => {
    await callAt("18:00", "work");
    await owner.open("Health");
    await owner.open("Diagnostics");
    await owner.tap("Create report");
    const shown = await owner.phone.getByTestId("report").textContent();
    expect(shown).toMatch(/App version[^]*HEALTH[^]*SIMS[^]*rejected\/scheduleClosed •••142/);
    expect((await stored("standInPhone")).sharedFile).toBeNull();

    await owner.tap("Share");
    await owner.answer("Send");
    expect((await stored("standInPhone")).sharedFile).toBe(shown);
    await owner.sees("You opened the share sheet");
    await owner.tap("Delete");
    await owner.sees("No report");
    expect((await stored("standInPhone")).sharedFile).toBeNull();
  });

  test("acceptance 12: a revoked role turns Health red, and its button mends it", async () => {
    await owner.flip("Screening role");
    await owner.reads("status", /Fail-safe.*Call screening is off/);
    await owner.sees("Needs fixing");
    await owner.open("Health");
    await owner.reads("check-role", /Fail/);
    await owner.tap("Fix: Call screening");
    await owner.answer("Set as default");
    await owner.reads("check-role", /Pass/);
    expect(await callAt("18:00", "work")).toMatch(/^Rejected/);
  });
});
