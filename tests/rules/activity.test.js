import {
  countRecent,
  filterActivity,
  mergeJournal,
  withinLimit,
} from "../../src/rules/activity/activity";
import { DAY } from "../../src/rules/time/clock";
import { count, decisionNumbered } from "../support/examples";

const entries = (...ids) => ids.map((id) => decisionNumbered(id));
const journal = (list) => list.map((entry) => `\n${JSON.stringify(entry)}`).join("");

test("the journal is merged by id, newest first", () => {
  expect(mergeJournal(entries(2, 1), journal(entries(2, 3, 3, 4)))).toEqual(entries(4, 3, 2, 1));
});

test("a journal with nothing new gives back the same list", () => {
  const activity = entries(2, 1);
  expect(mergeJournal(activity, journal(entries(1, 2)))).toBe(activity);
});

test("the oldest are dropped beyond 500, even when the clock was set back", () => {
  const activity = entries(...count(500).reverse());
  const early = decisionNumbered("early", { at: 0 });
  expect(withinLimit(mergeJournal(activity, journal([early])))).toEqual([
    early,
    ...activity.slice(0, 499),
  ]);
});

test("torn lines, strange entries and unmasked numbers are passed over", () => {
  const strange = [
    7,
    null,
    ...["•••12025550142", "12025550•••142"].map((callerMasked) =>
      decisionNumbered(8, { callerMasked }),
    ),
  ];
  const text =
    journal(entries(1)) + journal(entries(2)).slice(0, 60) + journal([...strange, ...entries(3)]);
  expect(mergeJournal([], text)).toEqual(entries(3, 1));
});

test("a journal whose last line is cut takes nothing out of Activity", () => {
  const whole = journal(entries(...count(600)));
  const activity = withinLimit(mergeJournal([], whole));
  const cut = whole.slice(0, -20);
  expect(withinLimit(mergeJournal(activity, cut))).toBe(activity);
  expect(withinLimit(mergeJournal(activity, cut + journal(entries("next"))))).toEqual([
    ...entries("next"),
    ...activity.slice(0, 499),
  ]);
});

test("rejected calls count for seven days", () => {
  const activity = [
    decisionNumbered(1, { at: 1 }),
    decisionNumbered(2, { at: 1, decision: "allowed" }),
    decisionNumbered(3, { at: 0 }),
  ];
  expect(countRecent(activity, "rejected", 7 * DAY)).toBe(1);
});

test("filters pick by decision", () => {
  const activity = [decisionNumbered(1), decisionNumbered(2, { decision: "allowed" })];
  expect(filterActivity(activity, "all")).toEqual(activity);
  expect(filterActivity(activity, "rejected")).toEqual([activity[0]]);
});

test.each([
  ["allowed", "scheduleOpen"],
  ["allowed", "overrideOpen"],
  ["allowed", "notWorkLine"],
  ["rejected", "scheduleClosed"],
  ["rejected", "overrideClosed"],
  ["failSafeAllowed", "unknownSim"],
  ["failSafeAllowed", "error"],
  ["failSafeAllowed", "emergency"],
])("%s/%s is kept", (decision, reason) => {
  const entry = decisionNumbered(1, { decision, reason });
  expect(mergeJournal([], journal([entry]))).toEqual([entry]);
});

test("a later line says what became of a tone, whether or not its call is merged yet", () => {
  const call = decisionNumbered(1, { tone: "played" });
  const text = journal([call, { amends: "1", tone: "stopped" }]);
  const amended = mergeJournal([call], text);
  expect(amended).toEqual([{ ...call, tone: "stopped" }]);
  expect(mergeJournal([], text)).toEqual(amended);
  expect(mergeJournal(amended, text)).toBe(amended);
});
