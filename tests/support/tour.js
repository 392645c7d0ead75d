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
  await owner.enterHours("09:00", "12:00");
  await owner.tap("Add hours on Monday");
  await owner.enterHours("22:00", "06:00");
  await at("editor", "cannot cross midnight");
  await owner.enterHours("13:00", "17:00");
  await owner.tap("Copy day to… (Monday)");
  for (const day of ["Tues", "Wednes", "Thurs"]) await owner.tap(new RegExp(day), "checkbox");
  await at("copy-day", "Copy Monday to…");
  await owner.tap("Copy");
  await owner.seesNo("Copy Monday to…");
  await at("schedule", "Sunday");
  await owner.tap("Back");

  await owner.setClock("2027-01-04T10:00");
  await at("home-open", "Closes at 12:00");
  await owner.ring("work");
  await owner.setClock("2027-01-04T18:00");
  await owner.ring("work");
  await owner.ring("private");
  await at("home-closed", "Opens tomorrow 09:00");
  await owner.tap("Open now");
  await owner.tap("Until a chosen time", "radio");
  await at("override", "Override: open until 20:00");
  await owner.tap("Confirm");
  await at("home-override", "Cancel override");
  await owner.ring("work");

  await owner.open("Ringtones");
  await owner.chooseTone("Work", "Office bell");
  await owner.chooseTone("Private", "Deleted file");
  await at("ringtones", "cannot be played");
  await owner.tap("Back");
  await owner.open("Settings");
  await at("settings", "Reset app");
  await owner.open("Reset app");
  await at("reset", "Reset the app?");
  await owner.tap("Cancel");
  await owner.tap("Back");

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
}

const LONG_NAME = "Telekommunikationsgesellschaft für Handwerk & Gewerbe <b>AG!";

/** The hardest phone to fit: 200% text, and names of 60 characters. */
export const crampedPhone = (sims) => ({
  largeText: true,
  sims: sims.map((sim) => ({ ...sim, carrierName: LONG_NAME, displayName: LONG_NAME })),
});
