import fs from "node:fs";
import * as fc from "fast-check";
import { SIMS } from "../../src/mock/fixtures";
import { selectHealth, selectShifts } from "../../src/redux/selectors";
import { discardUnreadable, resetApp } from "../../src/redux/thunks/appData";
import { changeHours } from "../../src/redux/thunks/hours";
import { cancelOverride, confirmOverride } from "../../src/redux/thunks/overrides";
import { chooseWorkSim } from "../../src/redux/thunks/workLine";
import { OwnerMessage } from "../../src/rules/app/ownerMessage";
import { END_KINDS } from "../../src/rules/override/ends";
import { OVERRIDE_MODES, overrideKey } from "../../src/rules/override/overrides";
import { describeOverrides } from "../../src/rules/override/sentences";
import { describeSheet } from "../../src/rules/override/sheet";
import { copyDayChange } from "../../src/rules/schedule/changes";
import {
  CAUSES,
  describeChange,
  describeEffect,
  describeNoHours,
  warnOfNoHours,
} from "../../src/rules/status/sentences";
import { KEYS } from "../../src/rules/storage/records";
import { HOUR, MINUTE } from "../../src/rules/time/clock";
import { appOnJvm } from "../support/appOnJvm";
import { WORK_LINE } from "../support/examples";
import { seeded } from "../support/model";
import { eraseStorage, failOn, killAfter, storeText } from "../support/world";

const app = appOnJvm();

const pick = (list, number) => list[number % list.length];

const shifts = () => selectShifts(app.state());
const deletion = (remove) => changeHours({ remove, add: [] }, { noHoursAgreed: true });

const simFor = (a) => ({ ...WORK_LINE, subscriptionId: pick([1, 2], a) });

const choiceFor = (a, b) => ({
  mode: pick(OVERRIDE_MODES, a),
  // Twice as often for those that tend to pause others.
  endKind: pick([...END_KINDS, "oneHour", "chosen"], b),
  untilMinute: (a % 288) * 5,
  chosenAt: app.facts().now,
});

const cancellation = (a) => cancelOverride(overrideKey(pick(app.values().overrides, a) ?? {}));

const OWNER_ACTIONS = {
  addHours: (a, b) =>
    changeHours({
      remove: [],
      add: [
        { weekday: (a % 7) + 1, startMinute: (b % 24) * 60 + 5, endMinute: 720 + (a % 13) * 60 },
      ],
    }),
  deletePeriod: (a) => deletion(shifts().filter((_, index) => index === a % shifts().length)),
  copyDay: (a, b) => changeHours(copyDayChange(shifts(), (a % 7) + 1, [(b % 7) + 1])),
  override: (a, b) => confirmOverride(app.overrideFor(choiceFor(a, b))),
  cancelOverride: cancellation,
  pickSim: (a) => chooseWorkSim(simFor(a), { noHoursAgreed: true }),
  discard: () => discardUnreadable(KEYS),
  reset: (a) => (a % 4 === 0 ? resetApp() : cancellation(a)),
};

const FAILURES = [
  ["publishCopy"],
  ["publishCopy", "removeCopy"],
  ["publishCopy", "removeItem overrides"],
  KEYS.map((key) => `setItem ${key}`),
  ["getItem periods"],
  ["readCopy"],
  ["getItem workLine", "publishCopy"],
  ["getItem overrides", "publishCopy"],
];

const EVENTS = {
  wait: (a) => app.change({ now: app.facts().now + (a % 200) * 0.25 * HOUR }),
  setClockBack: (a) => app.change({ now: app.facts().now - (a % 30) * HOUR }),
  correctClock: (a) =>
    app.change({
      now: app.facts().now + a * 6 * MINUTE,
      clockCorrectedBy: (app.facts().clockCorrectedBy ?? 0) + a * 6 * MINUTE,
    }),
  travel: (a) => app.change({ timeZone: pick(["Asia/Tokyo", "America/St_Johns", "UTC"], a) }),
  swapSims: (a) => app.change({ sims: pick([[SIMS[0]], [SIMS[1]], [], [...SIMS].reverse()], a) }),
  revoke: (a) =>
    app.change({
      [pick(["phoneDenied", "roleLost", "contactsDenied", "contactsDenied"], a)]: true,
    }),
  breakTelephony: () => app.change({ fault: "throw", faultAt: "getActiveSubscriptionInfoList" }),
  dialEmergency: (a) => a % 2 === 0 && app.dial("tel:112"),
  eraseStorage,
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
    await app.change({
      sims: SIMS,
      phoneDenied: false,
      roleLost: false,
      contactsDenied: false,
      faultAt: null,
    });
  },
};

const NAMES = [
  ...Object.keys(OWNER_ACTIONS),
  ...Object.keys(EVENTS),
  "mendAll",
  "mendAll",
  "wait",
  "override",
  "override",
];

async function perform([name, a, b]) {
  if (name in EVENTS) return EVENTS[name](a, b);
  return app.run(OWNER_ACTIONS[name](a, b)).catch((error) => {
    if (!(error instanceof OwnerMessage)) throw error;
  });
}

/** What the run has come across, which shows that it tests what it is meant to. */
const seen = new Set();

const SAYS_CLOSED = /closed|rejected|Opens/i;
const SAYS_OPEN = /Every call rings|Work calls ring|Already open|Open until|Closes/i;

const screenedSimId = async () => Number((await app.jvm.call("readCopy"))?.subscriptionId ?? 2);

/** Rings both SIMs, and fails if one of `sentences` said otherwise of the work line. */
async function expectTrue(sentences) {
  const workId = await screenedSimId();
  const answer = await app.ring(workId);
  expect(await app.ring(3 - workId)).toBe("allow");
  const wrong = answer === "reject" ? SAYS_OPEN : SAYS_CLOSED;
  // What follows "Once" is about a time when things have changed.
  const claims = sentences.filter(Boolean).map((text) => text.replace(/ Once .*/, ""));
  expect(claims.filter((text) => wrong.test(text))).toEqual([]);

  if (answer === "reject" && (await app.ring(workId, undefined, { isContact: true })) === "allow") {
    const silentOnContacts = (text) =>
      /closed|rejected/i.test(text) && !/saved contacts|call back/i.test(text);
    expect(claims.filter(silentOnContacts)).toEqual([]);
    seen.add("a contact rang");
  }
  return answer;
}

/** Rings the work SIM on each side of the change that the outlook promises. */
async function expectChangeTrue({ open, nextChangeAt }) {
  const { phone } = app.state();
  for (const [now, rings] of [
    [nextChangeAt - 1, open],
    [nextChangeAt, !open],
  ]) {
    await app.change({ now });
    expect(await app.ring(await screenedSimId())).toBe(rings ? "allow" : "reject");
  }
  await app.change({ now: phone.now });
  seen.add(`a change from ${open}`);
}

/** Each says beforehand what a change will do. Returns the sentences, and the change's thunks. */
const PROMISES = {
  overrideSheet(a, b, { saved, phone }) {
    const { ticked, note } = describeSheet(choiceFor(a, b), saved, phone);
    return ticked ? [[ticked.text, note], [confirmOverride(ticked.override)]] : [[], []];
  },
  lastHours: (a, b, { saved, phone }) => [
    [warnOfNoHours("it", {}, saved, phone)],
    [deletion(shifts())],
  ],
  pickWithNoHours: (a, b, { saved, phone }) => [
    saved.values.periods.length === 0
      ? [warnOfNoHours("it", { workLine: simFor(a) }, saved, phone)]
      : [],
    [chooseWorkSim(simFor(a), { noHoursAgreed: true })],
  ],
};

async function keepPromise(name, a, b) {
  const [sentences, thunks] = PROMISES[name](a, b, app.state());
  const results = await Promise.allSettled(thunks.map(app.run));
  const made = results.length > 0 && results.every(({ status }) => status === "fulfilled");
  return made && `${name} ${await expectTrue(sentences)}`;
}

test("after each resume, all that the screens say is what the service does with a work call", async () => {
  const anyStep = fc.tuple(fc.constantFrom(...NAMES), fc.nat(999), fc.nat(999), fc.boolean());

  async function holds(steps) {
    await app.install();
    await app.setUp();
    await app.change({ manualTimer: true });
    for (const step of steps) {
      const [, a, b, looksAway] = step;
      await perform(step);
      // Sometimes several things happen before the owner looks again.
      if (looksAway) continue;
      await app.resume();
      const { saved, phone } = app.state();
      const outlook = app.home();
      const { overrides, periods } = saved.values;
      const answer = await expectTrue([
        describeEffect(outlook),
        describeChange(outlook, phone),
        periods.length === 0 && describeNoHours(outlook),
        ...describeOverrides(overrides, outlook, phone)
          .filter(({ badge }) => !badge && !outlook.contactsRing)
          .map(({ name }) => name),
        ...selectHealth(app.state()).map(({ detail }) => detail),
      ]);
      if (outlook.open !== null) expect(answer).toBe(outlook.open ? "allow" : "reject");
      seen.add(outlook.cause ?? `${outlook.source} ${outlook.open}`);
      seen.add(`${overrides.length} overrides`);
      if (!outlook.cause && outlook.nextChangeAt !== null) await expectChangeTrue(outlook);
      if (b % 3 === 0) seen.add(await keepPromise(pick(Object.keys(PROMISES), a), b, a));
    }
  }
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 30, maxLength: 40 }), holds),
    // Shrinking would outlast the test's time limit and hide the failure.
    { ...seeded(60), endOnFailure: true },
  );

  expect([...seen]).toEqual(
    expect.arrayContaining([
      ...["schedule true", "schedule false", "override true", "override false"],
      ...[
        "a contact rang",
        "2 overrides",
        "3 overrides",
        "a change from true",
        "a change from false",
      ],
      ...Object.keys(CAUSES),
      ...Object.keys(PROMISES).flatMap((name) => [`${name} allow`, `${name} reject`]),
    ]),
  );
});
