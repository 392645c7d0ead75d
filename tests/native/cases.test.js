import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import * as fc from "fast-check";
import { ROOT } from "../../scripts/lib/project";
import { HOUR } from "../../src/rules/time/clock";
import { projectCases } from "../support/caseFile";
import { ORDINARY_CALL } from "../support/examples";
import {
  anyHistory,
  anyTiming,
  modelAwaitsCallBack,
  modelIsOpen,
  modelNextChange,
  seeded,
} from "../support/model";
import { playCase } from "../support/playCase";
import { listeningTo, withJvm } from "../support/withJvm";

const jvm = withJvm();
const { phoneState, sounds } = listeningTo(jvm);

test.each(projectCases())("the service: $name", async (each) => {
  const { decision, reason, callerMasked, response } = each.expect;
  const { native } = await playCase(jvm, each);
  expect(native).toEqual({ decision, reason, callerMasked, response });
});

describe("on any phone", () => {
  const mostly = (usual, ...others) =>
    fc.oneof({ arbitrary: fc.constant(usual), weight: 8 }, fc.constantFrom(...others));
  const callState = fc.constantFrom("idle", "idle", "ringing", "offhook");
  // A card is known by its number, which the phone may keep to itself.
  const sim = (card) =>
    fc.record({
      card: fc.constant(card),
      subscriptionId: fc.constant(card),
      slotIndex: fc.nat(2),
      iccId: fc.constantFrom("", null, `890000000000000000${card}`),
      callState: card === 2 ? fc.oneof(fc.constant("ringing"), callState) : callState,
    });
  const anyPhone = fc.record({
    workLine: fc.option(sim(2), { freq: 10 }),
    sims: fc
      .tuple(sim(1), sim(2), sim(3))
      .chain((sims) => fc.shuffledSubarray(sims, { minLength: 1 })),
    phonePermission: mostly(true, false),
    direction: mostly("incoming", "outgoing"),
    handle: mostly("tel:+12025550142", null, "tel:12", "tel:911", "sip:desk@example.com"),
    // The timer's own tests cover a delay at each Android call, without the wait.
    fault: mostly(null, "throw", "noSim", "corruptCopy"),
    dialledHoursAgo: fc.constantFrom(null, null, null, -30, -2, 0, 3, 24, 30),
    tones: fc.subarray(["work", "private"]),
    toneMuted: mostly(false, true),
  });

  test("a call is rejected only when the work SIM alone rings, the line is closed and it is no emergency", async () => {
    const seen = { reject: 0, silence: 0, notWorkLine: 0, emergency: 0 };
    const holds = async (timing, phone) => {
      const now = Date.parse(timing.at);
      const dialledAt = phone.dialledHoursAgo === null ? null : now - phone.dialledHoursAgo * HOUR;
      const dialled = dialledAt
        ? [{ at: new Date(dialledAt).toISOString(), handle: "tel:112" }]
        : [];
      const each = { ...timing, ...phone, dialled };
      const { js, native } = await playCase(jvm, each);
      expect(js).toMatchObject(native);

      const ringing = phone.sims
        .filter((each) => each.callState === "ringing")
        .map(({ card }) => card);
      const screenable =
        phone.workLine && phone.phonePermission && !phone.fault && !phone.handle?.startsWith("sip");
      const known = screenable && ringing.length === 1 && phone.sims.some(({ card }) => card === 2);
      const line = known && (ringing[0] === 2 ? "work" : "private");
      const closed = line === "work" && !modelIsOpen(each)(now);
      const emergency = phone.handle === "tel:911" || modelAwaitsCallBack(each);
      const alone = phone.sims.every(({ callState }) => callState !== "offhook");
      const heard = !closed && phone.tones.includes(line) && !phone.toneMuted && alone;
      // "allow" is the answer with no flag set.
      const rings = heard ? "silence" : "allow";
      const incoming = phone.direction === "incoming";
      expect(native.response).toBe(incoming ? (closed && !emergency ? "reject" : rings) : null);
      if (incoming) {
        // Android's broadcast of the ring neither stops a tone nor counts the call again.
        await phoneState("RINGING");
        expect([(await jvm.activity()).length, (await sounds()).length]).toEqual([
          1,
          heard ? 1 : 0,
        ]);
      }
      for (const seenAs of [native.response, native.reason]) if (seenAs in seen) seen[seenAs] += 1;
    };
    await fc.assert(fc.asyncProperty(anyTiming, anyPhone, holds), seeded(1500));
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
  });
});

test("after any history, both engines agree with a minute-by-minute model", async () => {
  const seen = new Set();
  async function agrees(timing) {
    const { js, native } = await playCase(jvm, { ...ORDINARY_CALL, ...timing });
    expect(js).toMatchObject(native);
    const rings = modelIsOpen(timing)(Date.parse(timing.at)) || modelAwaitsCallBack(timing);
    expect(native.response).toBe(rings ? "allow" : "reject");
    expect(js.nextChangeAt && Date.parse(js.nextChangeAt)).toBe(modelNextChange(timing));
    seen.add(native.reason);
  }
  await fc.assert(fc.asyncProperty(anyHistory, agrees), seeded(200));
  expect(seen.size).toBe(5);
});

describe("the command", () => {
  const [first] = projectCases().filter(({ name }) => name === "closed hours");

  function play(content) {
    fs.writeFileSync(path.join(jvm.storage, "my cases.json"), content);
    const args = ["run", "-s", "--prefix", ROOT, "cases", "--", "my cases.json"];
    return spawnSync("npm", args, { cwd: jvm.storage, encoding: "utf8" });
  }
  const fileWith = (changes) => JSON.stringify({ defaults: first, cases: [changes] });

  test("prints one line a play, with or without an expectation", () => {
    const { status, stdout } = play(fileWith({ name: "mine" }));
    expect(status).toBe(0);
    expect(stdout).toBe(
      `{"name":"mine","engine":"js","decision":"rejected","reason":"scheduleClosed","callerMasked":"•••142","response":"reject","overrideEndsAt":null,"nextChangeAt":"2027-01-05T08:00:00.000Z"}
{"name":"mine","engine":"native","decision":"rejected","reason":"scheduleClosed","callerMasked":"•••142","response":"reject"}
`,
    );
    const bare = JSON.stringify({ cases: [{ ...first, name: "mine", expect: undefined }] });
    expect(play(bare)).toMatchObject({ status: 0, stdout });
  });

  test("names a case that differs, and exits 1", () => {
    const { status, stdout, stderr } = play(
      fileWith({ expect: { ...first.expect, reason: "error" } }),
    );
    expect(status).toBe(1);
    expect(stderr).toContain("closed hours (native): reason is scheduleClosed, expected error");
    expect(stdout).not.toContain("error");
  });

  test.each([
    ["{", /Cannot read .*my cases\.json/],
    [fileWith({ timeZone: "Mars/Olympus" }), /case 1 .*timeZone: Expected an IANA zone/],
  ])("explains a bad file %#", (content, message) => {
    expect(play(content)).toMatchObject({
      status: 2,
      stdout: "",
      stderr: expect.stringMatching(message),
    });
  });
});
