import { SIMS } from "../../src/mock/fixtures";
import { save } from "../../src/redux/commit";
import { selectHealth, selectOutlook } from "../../src/redux/selectors";
import { createAppStore } from "../../src/redux/store";
import { refresh } from "../../src/redux/thunks/lifecycle";
import { changeHours } from "../../src/redux/thunks/hours";
import { cancelOverride, confirmOverride } from "../../src/redux/thunks/overrides";
import { chooseWorkSim } from "../../src/redux/thunks/workLine";
import { startOverride } from "../../src/rules/override/ends";
import { overrideKey } from "../../src/rules/override/overrides";
import { overrideContext } from "../../src/rules/override/sheet";
import { WORK_TONE, hours, monday } from "./examples";
import { withJvm } from "./withJvm";
import { resetWorld, restartProcess, world } from "./world";

// Only timers are faked, so that a killed app's time limits never fire, and a test can let them.
const ONLY_TIMERS = { doNotFake: ["Date", "nextTick", "queueMicrotask", "setImmediate"] };

/** The app's real store, joined to the shipping native code on a JVM. It is Monday, 18:00. */
export function appOnJvm() {
  const jvm = withJvm();
  let facts;
  let store;

  const app = {
    jvm,
    facts: () => facts,
    run: (thunk) => store.dispatch(thunk),
    state: () => store.getState(),
    values: () => app.state().saved.values,
    home: () => selectOutlook(app.state()),
    health: (key) => selectHealth(app.state()).find((check) => check.key === key),
    resume: () => app.run(refresh()),

    async change(changes) {
      facts = { ...facts, ...changes };
      await jvm.setFacts(facts);
    },

    /** A new process, as after the app was killed. */
    async start() {
      jest.clearAllTimers();
      restartProcess();
      store = createAppStore();
      await app.resume();
    },

    async install() {
      jest.useFakeTimers(ONLY_TIMERS);
      await jvm.wipe();
      resetWorld({
        module: new Proxy({}, { get: (_, name) => jvm.call.bind(null, name) }),
        granted: (name) => !(name.includes("PHONE") ? facts.phoneDenied : facts.contactsDenied),
      });
      facts = { now: monday("18:00"), sims: SIMS };
      await app.change({});
      jest.spyOn(Date, "now").mockImplementation(() => facts.now);
      await app.start();
    },

    /** The eSIM, open on Mondays from nine to five. */
    async setUp() {
      await app.run(changeHours(hours([1], "09:00", "17:00")));
      await app.run(chooseWorkSim(app.state().phone.sims[1]));
      await app.resume();
      world.writes = [];
    },

    /** Picks the eSIM with a known ICCID, which is then downloaded again and gets a new id. */
    async renumberWorkSim(subscriptionId) {
      const withCard = { ...SIMS[1], iccId: "8900000000000000029" };
      await app.change({ sims: [SIMS[0], withCard] });
      await app.resume();
      await app.run(chooseWorkSim(app.state().phone.sims[1]));
      await app.change({ sims: [SIMS[0], { ...withCard, subscriptionId }] });
    },

    /** What the service answers. Without the role, or a contact's permission, Android asks nobody. */
    async ring(subscriptionId = 2, handle, { isContact } = {}) {
      if (facts.roleLost || (isContact && facts.contactsDenied)) return "allow";
      const callState = (sim) => (sim.subscriptionId === subscriptionId ? "ringing" : "idle");
      await jvm.setFacts({
        ...facts,
        sims: facts.sims.map((sim) => ({ ...sim, callState: callState(sim) })),
      });
      const answers = await jvm.ring({ handle });
      await app.change({});
      return answers.join("+");
    },

    /** The service's answers to a call during which the phone has these `changes` to its facts. */
    async ringWith(changes) {
      await jvm.setFacts({ ...facts, ...changes });
      const answers = await jvm.ring();
      await app.change({});
      return answers;
    },

    async chooseWorkTone(toneUri = WORK_TONE.toneUri) {
      await app.run(save("ringtones", (values, chosenAt) => [{ ...WORK_TONE, toneUri, chosenAt }]));
      await app.resume();
    },

    dial: (handle) => jvm.ring({ direction: "outgoing", handle }),

    /** The override that the sheet would make of `choice` now. */
    overrideFor(choice) {
      const { saved, phone } = app.state();
      return startOverride(choice, overrideContext(saved, { ...phone, now: facts.now }));
    },

    override: (choice) => app.run(confirmOverride(app.overrideFor(choice))),

    /** Cancels the override at this place in Home's list. */
    cancel: (place) => app.run(cancelOverride(overrideKey(app.values().overrides[place]))),

    /** The service's answer to a call, and the reason that Activity then gives. */
    async outcome(subscriptionId) {
      const answer = await app.ring(subscriptionId);
      await app.resume();
      return `${answer} ${app.values().activity[0].reason}`;
    },
  };

  beforeEach(app.install);
  return app;
}
