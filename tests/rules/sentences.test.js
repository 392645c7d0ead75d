import { workCallOutlook } from "../../src/rules/status/outlook";
import { describeChange, describeNoHours, warnOfNoHours } from "../../src/rules/status/sentences";
import {
  WORKING_WEEK,
  berlin,
  monday,
  override,
  period,
  phoneWith,
  savedWith,
} from "../support/examples";

function change(values, facts) {
  const phone = phoneWith(facts);
  const outlook = workCallOutlook(savedWith({ periods: WORKING_WEEK, ...values }), phone);
  return describeChange(outlook, phone);
}

const under = (...args) => ({ overrides: [override(...args)] });

test.each([
  [{}, {}, "Opens tomorrow at 09:00"],
  [{}, { now: monday("10:00") }, "Closes at 17:00"],
  [under("closed", berlin("2027-01-25T00:00")), {}, "Opens Mon 25 Jan at 09:00"],
  [under("closed"), {}, "Until you cancel"],
  [{ periods: [] }, {}, "No change ahead"],
  [{}, { roleHeld: false }, null],
  [
    under("closed", monday("11:00:40"), { startsAt: 0 }),
    { now: monday("10:01") },
    "Opens at 11:00",
  ],
  [under("open", berlin("2027-01-05T00:00")), {}, "Closes at midnight tonight"],
  [under("open", berlin("2027-01-06T00:00")), {}, "Closes tomorrow at 24:00"],
  [under("open", berlin("2027-01-09T00:00")), {}, "Closes Fri 8 Jan at 24:00"],
  [
    under("open", monday("00:00:40"), { startsAt: 0 }),
    { now: monday("00:00:10") },
    "Closes at 00:00",
  ],
  [under("open", monday("19:00:40")), {}, "Closes at 19:00"],
  [{ periods: [period(2, "00:00", "08:00")] }, {}, "Opens at midnight tonight"],
  [{ periods: [period(3, "00:00", "08:00")] }, {}, "Opens Wed 6 Jan at 00:00"],
  [
    { periods: [period(1, "00:00", "08:00")], ...under("closed", berlin("2027-01-25T00:00")) },
    {},
    "Opens Mon 25 Jan at 00:00",
  ],
])("the next change %#", (values, facts, sentence) => {
  expect(change(values, facts)).toBe(sentence);
});

test.each([
  [{}, "No hours set — work line always closed", /^With no hours set, calls to it are rejected/],
  [
    { workLine: null },
    "No hours set. Every call rings for now. No work SIM is chosen.",
    /^Every call rings for now/,
  ],
  [under("open"), "No hours set. Work calls ring for now.", /^Work calls ring for now/],
])("no hours, with %j", (values, sentence, warning) => {
  const outlook = workCallOutlook(savedWith({ ...values, periods: [] }), phoneWith());
  expect(describeNoHours(outlook)).toBe(sentence);
  expect(warnOfNoHours("it", {}, savedWith(values), phoneWith())).toMatch(warning);
});
