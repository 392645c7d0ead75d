import { chooseWorkSim } from "../../src/redux/thunks/workLine";
import { appOnJvm } from "../support/appOnJvm";
import { monday, simsIn } from "../support/examples";
import { eraseStorage, failOn, loseTalliedTones, loseTally } from "../support/world";

const app = appOnJvm();

const setClock = (time) => app.change({ now: monday(time) });

async function failedCall() {
  await app.ringWith({ sims: simsIn("idle", "idle") });
  await app.resume();
}

async function eraseWithJournalUnread() {
  eraseStorage();
  failOn("readJournal");
  await app.start();
  failOn();
}

const LOSSES = [
  ["an update from 1.1", loseTally],
  ["an erasure", eraseStorage],
  ["an erasure and a failed read of the journal", eraseWithJournalUnread],
];

beforeEach(async () => {
  await setClock("10:00");
  await app.setUp();
});

test.each([...LOSSES, ["an update from 1.2", loseTalliedTones]])(
  "after %s, an old call is not blamed on a tone that was chosen since",
  async (_, lose) => {
    await app.chooseWorkTone("content://tones/1");
    await app.change({ toneMuted: true, manualTimer: true });
    await app.outcome();
    expect(app.health("tones").state).toBe("warn");
    await setClock("11:00");
    await app.chooseWorkTone("content://tones/3");
    await lose();
    await app.start();
    expect(app.health("tones")).toBeUndefined();
  },
);

test.each(LOSSES)(
  "after %s, an old call is not blamed on a work SIM that was chosen since",
  async (_, lose) => {
    await failedCall();
    expect(app.health("recentCalls").state).toBe("fail");
    await setClock("11:00");
    await app.run(chooseWorkSim(app.state().phone.sims[0]));
    await lose();
    await app.start();
    expect(app.health("recentCalls").cause).toBe("untested");
  },
);

test.each([
  ["an update", 0, "pass", loseTally],
  ["an update", 3, "fail", loseTally],
  ["an erasure", 0, "pass", eraseStorage],
  // The time of the choice is lost, so the failures can be neither counted nor passed over.
  ["an erasure", 3, "warn", eraseStorage],
])("after %s, an identified call and %d failures give: %s", async (_, failures, state, lose) => {
  await app.outcome();
  for (let call = 0; call < failures; call += 1) await failedCall();
  await setClock("11:00");
  lose();
  await app.start();
  expect(app.health("recentCalls").state).toBe(state);
});

test("the first call counts although the clock was set back to before the SIM was chosen", async () => {
  await setClock("09:00");
  await failedCall();
  expect(app.health("recentCalls").state).toBe("fail");
});
