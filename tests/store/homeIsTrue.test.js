import fs from "node:fs";
import * as fc from "fast-check";
import { SIMS } from "../../src/mock/fixtures";
import { discardUnreadable, resetApp } from "../../src/redux/thunks/appData";
import {
  cancelOverride,
  chooseWorkSim,
  confirmOverride,
  copyDayTo,
  deletePeriod,
  savePeriod,
} from "../../src/redux/thunks/workLine";
import { END_KINDS } from "../../src/rules/override";
import { OwnerMessage } from "../../src/rules/ownerMessage";
import { KEYS } from "../../src/rules/records";
import { HOUR } from "../../src/rules/time";
import { appOnJvm } from "../support/appOnJvm";
import { WORK_LINE } from "../support/examples";
import { seeded } from "../support/model";
import { failOn, killAfter, storeText } from "../support/world";

const app = appOnJvm();

const pick = (list, number) => list[number % list.length];

const OWNER_ACTIONS = {
  addPeriod: (a, b) =>
    savePeriod({
      weekday: (a % 7) + 1,
      startMinute: (b % 12) * 60,
      endMinute: 720 + (a % 13) * 60,
    }),
  deletePeriod: (a) => deletePeriod(pick(app.values().periods, a)?.id),
  copyDay: (a, b) => copyDayTo((a % 7) + 1, [(b % 7) + 1, 1]),
  override: (a, b) =>
    confirmOverride({
      mode: pick(["open", "closed"], a),
      endKind: pick(END_KINDS, b),
      untilMinute: (a % 288) * 5,
    }),
  cancelOverride,
  pickSim: (a) => chooseWorkSim({ ...WORK_LINE, subscriptionId: pick([1, 2], a) }),
  discard: () => discardUnreadable(KEYS),
  reset: (a) => (a % 4 === 0 ? resetApp() : cancelOverride()),
};

const FAILURES = [
  ["publishCopy"],
  ["publishCopy", "removeCopy"],
  ["publishCopy", "removeItem override"],
  KEYS.map((key) => `setItem ${key}`),
  ["getItem periods"],
  ["getItem override", "publishCopy"],
];

const EVENTS = {
  wait: (a) => app.change({ now: app.facts().now + (a % 200) * 0.25 * HOUR }),
  setClockBack: (a) => app.change({ now: app.facts().now - (a % 30) * HOUR }),
  travel: (a) => app.change({ timeZone: pick(["Asia/Tokyo", "America/St_Johns", "UTC"], a) }),
  swapSims: (a) => app.change({ sims: pick([[SIMS[0]], [SIMS[1]], [], [...SIMS].reverse()], a) }),
  revoke: (a) => app.change({ [pick(["phoneDenied", "roleLost"], a)]: true }),
  breakTelephony: () => app.change({ fault: "throw", faultAt: "getActiveSubscriptionInfoList" }),
  breakWrites: (a) => failOn(...pick(FAILURES, a)),
  damageStorage: (a) => storeText(pick(KEYS, a), "{"),
  damageCopy: () => fs.writeFileSync(app.jvm.copyFile, "version=1\n"),
  restart: () => app.start(),
  async killMidSave(a, b) {
    await Promise.race([killAfter(a % 2), perform(["override", b, a])]);
    await app.start();
  },
  async mendAll() {
    failOn();
    await app.change({ sims: SIMS, phoneDenied: false, roleLost: false, faultAt: null });
  },
};

const NAMES = [...Object.keys(OWNER_ACTIONS), ...Object.keys(EVENTS), "mendAll", "mendAll", "wait"];

async function perform([name, a, b]) {
  if (name in EVENTS) return EVENTS[name](a, b);
  return app.run(OWNER_ACTIONS[name](a, b)).catch((error) => {
    if (!(error instanceof OwnerMessage)) throw error;
  });
}

test("after each resume, what Home says is what the service does with a work call", async () => {
  const seen = new Set();
  const anyStep = fc.tuple(fc.constantFrom(...NAMES), fc.nat(999), fc.nat(999), fc.boolean());

  async function holds(steps) {
    await app.install();
    await app.setUp();
    for (const step of steps) {
      await perform(step);
      // Sometimes several things happen before the owner looks again.
      if (step[3]) continue;
      await app.resume();
      const { open, source, cause } = app.home();
      const workId = Number(app.state().saved.copy?.subscriptionId ?? 2);
      expect(await app.ring(workId)).toBe(open ? "allow" : "reject");
      expect(await app.ring(3 - workId)).toBe("allow");
      seen.add(cause ?? `${source} ${open}`);
    }
  }
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 30, maxLength: 40 }), holds),
    seeded(40),
  );

  // Open and closed by each source, and all seven causes of Fail-safe.
  expect(seen.size).toBe(11);
});
