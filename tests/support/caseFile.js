import fs from "node:fs";
import * as v from "valibot";
import { filesIn } from "../../scripts/lib/project";
import { zoneTable } from "../../src/mock/zoneTable";
import { END_KINDS } from "../../src/rules/override/ends";
import { OVERRIDE_MODES } from "../../src/rules/override/overrides";
import { LINES } from "../../src/rules/storage/records";

const whole = v.pipe(v.number(), v.integer());
const between = (min, max) => v.pipe(whole, v.minValue(min), v.maxValue(max));

const instant = v.pipe(
  v.string(),
  v.check(
    (text) => /(Z|[+-]\d\d:?\d\d)$/.test(text) && !Number.isNaN(Date.parse(text)),
    "Expected an ISO instant with an offset",
  ),
);

function isZone(id) {
  try {
    return Boolean(zoneTable(id, 0, 0));
  } catch {
    return false;
  }
}

const choice = (more) =>
  v.pipe(
    v.object({
      mode: v.picklist(OVERRIDE_MODES),
      endKind: v.picklist(END_KINDS),
      untilMinute: v.nullish(between(0, 1439)),
      untilDate: v.nullish(v.pipe(v.string(), v.isoDate())),
      ...more,
    }),
    v.check(
      ({ endKind, untilMinute }) => endKind !== "chosen" || Number.isInteger(untilMinute),
      "Expected untilMinute with a chosen end",
    ),
  );

const screeningCase = v.looseObject({
  name: v.string(),
  timeZone: v.pipe(v.string(), v.check(isZone, "Expected an IANA zone")),
  at: instant,
  periods: v.array(
    v.pipe(
      v.object({
        weekday: between(1, 7),
        startMinute: between(0, 1439),
        endMinute: between(1, 1440),
      }),
      v.check((period) => period.startMinute < period.endMinute, "Expected an end after the start"),
    ),
  ),
  override: v.nullish(choice({ startsAt: instant })),
  history: v.nullish(
    v.array(
      v.pipe(
        v.object({
          at: instant,
          confirm: v.optional(choice()),
          cancel: v.optional(v.literal(true)),
          dial: v.nullish(v.string()),
        }),
        v.check(
          (step) => Object.keys(step).length === 2,
          "Expected one of confirm, cancel or dial",
        ),
      ),
    ),
  ),
  workLine: v.nullable(v.object({ subscriptionId: whole, iccId: v.nullish(v.string()) })),
  sims: v.array(
    v.object({
      subscriptionId: whole,
      slotIndex: whole,
      iccId: v.nullish(v.string()),
      callState: v.picklist(["idle", "ringing", "offhook"]),
    }),
  ),
  phonePermission: v.boolean(),
  direction: v.picklist(["incoming", "outgoing"]),
  handle: v.nullable(v.string()),
  fault: v.nullable(v.picklist(["throw", "delay", "noSim", "corruptCopy"])),
  dialled: v.optional(v.array(v.object({ at: instant, handle: v.nullable(v.string()) }))),
  emergencyNumbers: v.optional(v.array(v.string())),
  tones: v.optional(v.array(v.picklist(LINES))),
  toneMuted: v.optional(v.boolean()),
});

/** The file's cases, each laid over its defaults. docs/testing.md describes the format. */
export function readCases(file) {
  try {
    const { defaults, cases } = JSON.parse(new TextDecoder().decode(fs.readFileSync(file)));
    if (!Array.isArray(cases)) throw new Error('there is no "cases" list');
    return cases.map((own, index) => {
      const { output, issues } = v.safeParse(screeningCase, { ...defaults, ...own });
      if (!issues) return output;
      const place = `case ${index + 1} (${own?.name}), ${v.getDotPath(issues[0])}`;
      throw new Error(`${place}: ${issues[0].message}`);
    });
  } catch (error) {
    throw new Error(`Cannot read ${file}: ${error.message}`);
  }
}

export const projectCases = () => filesIn("tests/cases").flatMap(readCases);
