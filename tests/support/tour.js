import { SIMS } from "../../src/mock/fixtures";

/** Visits every screen and its main states as a new owner, calling `look(name)` at each. */
export async function tour(owner, look) {
  const at = async (name, text) => {
    await owner.sees(text);
    await look(name);
  };

  await at("welcome", "Step 1 of 4");
  await owner.tap("Continue");
  await owner.tap("Allow access");
  await owner.answer("Allow");
  await owner.answer("Don't allow");
  await at("permissions", "Without the contacts permission");
  await owner.tap("Allow access");
  await owner.answer("Allow");
  await at("role", "Step 3 of 4");
  await owner.tap("Turn on screening");
  await owner.answer("Set as default");
  await at("picker", "Which SIM is for work?");
  await owner.tap("Choose later");
  await at("home-empty", "No work line yet");

  await owner.open("Schedule");
  await at("schedule-empty", "No hours set");
  await owner.tap("Back");
  await owner.open("Activity");
  await at("activity-empty", "No work calls yet");
  await owner.tap("Back");

  await owner.tap("Choose work SIM");
  await owner.tap(/Slot 2/);
  await at("no-hours", "No working hours yet");
  await owner.tap("Add hours");
  await at("first-hours", "Saving makes");
  await owner.enterHours("09:00", "12:00");
  await owner.open("Schedule");
  await owner.tap("Add hours on Monday");
  await owner.setTime("Start", "22:00");
  await owner.setTime("End", "06:00");
  await at("editor-night", "Save adds 22:00–06:00 next day");
  await owner.setTime("Start", "11:00");
  await owner.setTime("End", "17:00");
  await at("editor", "Overlaps 09:00–12:00 on Monday");
  await owner.enterHours("13:00", "17:00");
  await owner.tap("Copy day to… (Monday)");
  for (const day of ["Tues", "Wednes", "Thurs", "Fri"])
    await owner.tap(new RegExp(day), "checkbox");
  await at("copy-day", "Copy Monday to…");
  await owner.tap("Copy");
  await owner.seesNo("Copy Monday to…");
  await at("schedule", "Sunday");
  await owner.tap("Add hours on Saturday");
  await owner.enterHours("09:00", "05:30");
  await at("long-night", "Save a night of");
  await owner.tap("Check the times");
  await owner.enterHours("22:00", "06:00");
  await at("schedule-night", "Saturday night runs until 06:00");
  await owner.tap("Saturday 22:00–06:00 next day");
  await owner.setTime("Start", "00:00");
  await at("editor-warning", "Save removes the night of 22:00–06:00 from Saturday into Sunday");
  await owner.tap("Back");
  await at("discard-edit", "Discard your changes?");
  await owner.tap("Discard");
  await owner.tap("Monday 09:00–12:00");
  await owner.tap("Tick all 5 days with these hours");
  await owner.setTime("Start", "08:00");
  await at("editor-week", "Save changes 09:00–12:00");
  await owner.tap("Back");
  await owner.tap("Discard");
  await owner.tap("Back");

  await owner.setClock("2027-01-04T10:00");
  await at("home-open", "Closes at 12:00");
  await owner.ring("work");
  await owner.setClock("2027-01-04T07:45");
  await owner.tap("Close now");
  await at("override-unticked", "Already closed");
  await owner.tap("For the rest of the day", "radio");
  await at("override-day-off", "Opens tomorrow at 09:00");
  await owner.tap("Dismiss");
  await owner.override("Open now", "Until cancelled");
  await owner.override("Close now", "For 1 hour");
  await owner.tap("Close now");
  await owner.tap("For the rest of the day", "radio");
  await at("override-costs", "then carries on");
  await owner.tap("Until a chosen time", "radio");
  await owner.phone.getByLabel("End date").fill("2027-01-25");
  await at("override-costs-dated", "Skips hours from");
  await owner.tap("Dismiss");
  await owner.tap(/^Cancel override: Closed/);
  await owner.tap(/^Cancel override: Open/);
  await owner.setClock("2027-01-04T18:00");
  await owner.ring("work");
  await owner.ring("private");
  await at("home-closed", "Opens tomorrow at 09:00");
  await owner.tap("Close now");
  await owner.tap("Until a chosen time", "radio");
  await owner.phone.getByLabel("End date").fill("2027-01-25");
  await at("override", "Opens Mon 25 Jan at 09:00");
  await owner.tap("Dismiss");
  await owner.press("Dial 112");
  await owner.ring("work");
  await at("home-emergency", "You called an emergency number");

  await owner.tap("Close now");
  await owner.tap("Until a chosen time", "radio");
  await owner.phone.getByLabel("End date").fill("2027-01-25");
  await at("override-emergency", "A call back to the work SIM would be rejected");
  await owner.tap("Confirm");
  await at("home-override", "Cancel override");
  await owner.tap("Open now");
  await owner.tap("Until cancelled", "radio");
  await at("override-ending", "Ends “Closed until Mon 25 Jan”");
  await owner.tap("For the rest of the day", "radio");
  await owner.tap("Confirm");
  await at("home-paused", "Paused");
  await owner.press("Dial 112");
  await at("home-paused-emergency", "You called an emergency number");

  await owner.open("Ringtones");
  await owner.pickTone("Work", "Office bell");
  await at("tone-trial", "Can you hear the tone?");
  await owner.tap("Yes, save it");
  await owner.pickTone("Private", "Deleted file");
  await at("tone-unheard", "Pick another tone");
  await owner.tap("OK");
  await owner.flip("Notifications");
  await at("ringtones", "This tone cannot play");
  await owner.tap("Back");
  await owner.tap(/^Cancel override: Closed/);
  await at("cancel-holiday", "Cancel “Closed until Mon 25 Jan”?");
  await owner.tap("End it now");
  await owner.tap(/^Cancel override: Open/);
  await owner.open("Settings");
  await at("settings", "Reset app");
  await owner.open("Reset app");
  await at("reset", "Reset the app?");
  await owner.tap("Cancel");
  await owner.open("Change work SIM");
  await owner.tap(/Slot 1/);
  await at("change-sim", "Change the work SIM?");
  await owner.tap("Cancel");
  await owner.tap("Back");
  await owner.tap("Back");

  await owner.setClock("2027-01-06T18:00");
  await owner.setFault("No SIM reads ringing");
  for (const line of ["work", "private", "work"]) await owner.ring(line);
  await at("home-unknown", "Recent calls could not be screened");
  await owner.setFault("Android never asks");
  await owner.ring("work");
  await at("home-never-asked", "main profile");
  await owner.setFault("None");
  await owner.ring("work");

  await owner.flip("Slot 2");
  await owner.ring("work");
  await at("home-fail-safe", "Work SIM missing");
  await owner.open("Activity");
  await at("activity", "SIM not identified");
  await owner.tap("Back");
  await owner.open("Health");
  await at("health", "Run again");
  await owner.open("Diagnostics");
  await at("diagnostics-empty", "No report");
  await owner.tap("Create report");
  await at("diagnostics", "DIAGNOSTIC REPORT");

  await owner.page.evaluate(() => localStorage.setItem("workLine:periods", "{"));
  await owner.page.reload();
  await at("home-unreadable", "Discard unreadable data");

  await owner.page.evaluate(() => localStorage.setItem("workLine:activity", "{"));
  await owner.page.reload();
  await owner.open("Activity");
  await at("activity-unreadable", "so they are not listed");
}

const LONG_NAME = "Telekommunikationsgesellschaft für Handwerk & Gewerbe <b>AG!";

const SHORT = { width: 900, height: 680 };

/** What `newOwner` takes for a 360×780 phone, and for the three that are harder to fit, at 360×640. */
export const PHONES = {
  normal: {},
  short: { viewport: SHORT },
  large: { viewport: SHORT, phone: { largeText: true } },
  "long-names": {
    viewport: SHORT,
    phone: {
      largeText: true,
      sims: SIMS.map((sim) => ({ ...sim, carrierName: LONG_NAME, displayName: LONG_NAME })),
    },
  },
};
