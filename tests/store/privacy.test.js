import fs from "node:fs";
import path from "node:path";
import { SIMS } from "../../src/mock/fixtures";
import { createReport } from "../../src/redux/thunks/report";
import { appOnJvm } from "../support/appOnJvm";
import { sha256 } from "../support/playCase";
import { world } from "../support/world";

const app = appOnJvm();

const ICCID = "8944500102198304826";
const PLANTED = {
  subscriptionId: 70707,
  iccId: ICCID,
  number: "+12025557788",
  displayName: "Plumbing 202-555-6644",
  carrierName: "Tel (202) 555-3311",
};

test("no number or identifier reaches the report, and no caller's number is stored", async () => {
  await app.change({ sims: [SIMS[0], { ...SIMS[1], ...PLANTED }] });
  await app.resume();
  await app.setUp();
  expect(await app.ring(70707, "tel:+442079460958")).toBe("reject");
  expect(await app.ring(1, "tel:+442079460271")).toBe("allow");
  await app.run(createReport());

  const { body } = app.values().report;
  expect(body).toContain("rejected/scheduleClosed •••958 (Slot 1 idle, Slot 2 ringing)");
  const secrets = [
    ICCID,
    sha256(ICCID).slice(0, 8),
    "70707",
    "7788",
    "Plumbing",
    "6644",
    "3311",
    "555",
    "0958",
    "271",
  ];
  expect(secrets.filter((secret) => body.includes(secret))).toEqual([]);

  const files = fs.readdirSync(app.jvm.storage).map((name) => path.join(app.jvm.storage, name));
  const kept = [
    ...world.storage.items.values(),
    ...files.map((file) => fs.readFileSync(file)),
  ].join();
  expect(kept).toContain("•••958");
  expect(
    ["2079460", "•••271", ICCID, "2025557788"].filter((secret) => kept.includes(secret)),
  ).toEqual([]);
});
