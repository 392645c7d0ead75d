import { clearActivity } from "../../src/redux/thunks/appData";
import { chooseWorkSim } from "../../src/redux/thunks/workLine";
import { appOnJvm } from "../support/appOnJvm";
import { PRIVATE_CALL, WORK_CALL, count, simsIn } from "../support/examples";
import { listeningTo } from "../support/withJvm";
import { world } from "../support/world";

const app = appOnJvm();
const { phoneState } = listeningTo(app.jvm);

const screenedWith = (facts) => async () => {
  expect(await app.ringWith({ sims: WORK_CALL, ...facts })).toEqual(["allow"]);
};

async function unasked() {
  await app.change({ sims: simsIn("idle", "idle") });
  await phoneState("IDLE");
  await app.jvm.setFacts({ ...app.facts(), sims: WORK_CALL });
  await phoneState("RINGING");
  await app.change({});
}

const FAILURES = [
  [
    "throws",
    screenedWith({ fault: "throw", faultAt: "getCallStateForSubscription" }),
    /ended in a fault/,
  ],
  ["is too slow", screenedWith({ callAge: 4600 }), /too long/],
  ["never reads ringing", screenedWith({ sims: simsIn("idle", "idle") }), /no SIM as ringing/],
  [
    "reads both as ringing",
    screenedWith({ sims: simsIn("ringing", "ringing") }),
    /more than one SIM/,
  ],
  ["lists no SIM during a call", screenedWith({ sims: [] }), /listed no SIM/],
  [
    "never asks the app",
    unasked,
    /without Android asking.*hidden callers.*main profile.*another app/,
  ],
];

async function expectRow(state, detail = /./) {
  await app.resume();
  expect(app.health("recentCalls")).toMatchObject({ state, detail: expect.stringMatching(detail) });
  expect(app.home().open).toBe(state === "fail" ? null : false);
}

beforeEach(() => app.setUp());

test("it is not tested until a call to this work SIM has been identified", async () => {
  await expectRow("warn", /^Not tested yet.*both numbers/);
  await app.ring(1);
  await expectRow("warn");
  await app.ring(2);
  await expectRow("pass");
  await app.run(chooseWorkSim(app.state().phone.sims[0]));
  await expectRow("warn");
});

test("a call to a work eSIM that came back under a new id counts as identified", async () => {
  await app.renumberWorkSim(7);
  await app.ring(7);
  await expectRow("pass");
});

describe.each(FAILURES)("a phone that %s", (_, fail, cause) => {
  test("fails on the owner's one test call", async () => {
    await fail();
    await expectRow("fail", cause);
  });

  test("fails at the third since a work call was identified, until the next", async () => {
    await app.ring(2);
    for (const calls of count(3)) {
      await expectRow(
        "pass",
        new RegExp(`last identified at 18:00${calls > 0 ? ". Since" : ".$"}`),
      );
      await fail();
      await app.ring(1);
    }
    await expectRow("fail", cause);
    await app.ring(2);
    await expectRow("pass");
  });
});

describe("a failure outlives", () => {
  beforeEach(FAILURES[0][1]);

  test.each([true, false])("Clear activity, seen first: %s", async (seen) => {
    if (seen) await app.resume();
    await app.run(clearActivity());
    await app.start();
    expect(app.values().activity).toEqual([]);
    await expectRow("fail");
  });

  test("Clear activity on a full store, which says that it did not finish and what to do", async () => {
    world.fails = (name) => name.startsWith("setItem");
    await expect(app.run(clearActivity())).rejects.toThrow(
      /did not finish.*storage is full, free some/,
    );
    await app.start();
    await expectRow("fail");
  });

  test("more private calls than Activity holds", async () => {
    await app.jvm.setFacts({ ...app.facts(), sims: PRIVATE_CALL });
    await app.jvm.send("ringMany", { count: 600 });
    await app.change({});
    await expectRow("fail");
  });
});

test("calls that rang for an emergency, or for a cause that Health names elsewhere, do not count", async () => {
  await screenedWith({ phoneDenied: true })();
  await screenedWith({ sims: simsIn("ringing") })();
  await app.ring(2, "tel:112");
  await app.ring(2, "sip:desk@example.com");
  await expectRow("warn", /^Not tested yet/);
});
