import { filterActivity, mergeJournal } from "../../src/rules/activity";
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
  expect(mergeJournal(activity, journal([early]))).toEqual([early, ...activity.slice(0, 499)]);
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
])("%s/%s is kept", (decision, reason) => {
  const entry = decisionNumbered(1, { decision, reason });
  expect(mergeJournal([], journal([entry]))).toEqual([entry]);
});
