import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import * as fc from "fast-check";
import { ROOT } from "../../scripts/lib/project";
import { projectCases } from "../support/caseFile";
import { anyTiming, modelIsOpen, seeded } from "../support/model";
import { playCase } from "../support/playCase";
import { withJvm } from "../support/withJvm";

const jvm = withJvm();

const RESPONSES = { rejected: "reject", allowed: "allow", failSafeAllowed: "allow", null: null };

test.each(projectCases())("the service: $name", async (each) => {
  const { decision, reason, callerMasked } = each.expect;
  const { native } = await playCase(jvm, each);
  expect(native).toEqual({ decision, reason, callerMasked, response: RESPONSES[decision] });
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
    handle: mostly("tel:+12025550142", null, "tel:12", "sip:desk@example.com"),
    // The timer's own tests cover a delay at each Android call, without the wait.
    fault: mostly(null, "throw", "noSim", "corruptCopy"),
  });

  test("a call is rejected only when the work SIM alone rings and the line is closed", async () => {
    const seen = { reject: 0, private: 0 };
    const holds = async (timing, phone) => {
      const each = { ...timing, ...phone };
      const { js, native, standInResponse } = await playCase(jvm, each);
      const { response, ...recorded } = native;
      expect(js).toMatchObject(recorded);
      expect(standInResponse).toBe(response);

      const ringing = phone.sims
        .filter((each) => each.callState === "ringing")
        .map(({ card }) => card);
      const screenable =
        phone.workLine && phone.phonePermission && !phone.fault && !phone.handle?.startsWith("sip");
      const rejects =
        screenable && String(ringing) === "2" && !modelIsOpen(each)(Date.parse(each.at));
      const incoming = phone.direction === "incoming";
      // "allow" is the answer with no flag set.
      expect(response).toBe(incoming ? (rejects ? "reject" : "allow") : null);
      if (response === "reject") seen.reject += 1;
      if (native.reason === "notWorkLine") seen.private += 1;
    };
    await fc.assert(fc.asyncProperty(anyTiming, anyPhone, holds), seeded(1000));
    expect(Math.min(seen.reject, seen.private)).toBeGreaterThan(20);
  });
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
      `{"name":"mine","engine":"js","decision":"rejected","reason":"scheduleClosed","callerMasked":"•••142","overrideEndsAt":null,"nextChangeAt":"2027-01-05T08:00:00.000Z"}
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
