import { startJvmPhone } from "../support/jvmPhone";
import { CLOSED_HOURS, install, receiver, withJvm } from "../support/withJvm";

const jvm = withJvm();

const send = (phone, action) =>
  phone.send("broadcast", {
    receiver: receiver("RecoveryReceiver"),
    action: `android.intent.action.${action}`,
  });

test.each([
  ["a reboot, still locked", "LOCKED_BOOT_COMPLETED", true],
  ["the first unlock", "BOOT_COMPLETED", false],
  ["an app update", "MY_PACKAGE_REPLACED", false],
])(
  "acceptance 9: after %s a new process stamps the time and rejects",
  async (_, action, locked) => {
    await install(jvm);
    const before = Date.now();
    const restarted = await startJvmPhone({ storage: jvm.storage });
    try {
      await restarted.setFacts({ ...CLOSED_HOURS, locked });
      await send(restarted, action);
      expect(await restarted.ring()).toEqual(["reject"]);
      expect(await restarted.send("androidCalls")).not.toContain("credentialProtectedStorage");
    } finally {
      await restarted.stop();
    }
    const stamp = await jvm.call("readRecovery");
    expect(stamp.roleHeld).toBe("true");
    expect(Number(stamp.at)).toBeGreaterThanOrEqual(before);
    expect(await jvm.activity()).toMatchObject([{ reason: "scheduleClosed" }]);
  },
);

test("the stamp says when the role was lost", async () => {
  await jvm.setFacts({ roleLost: true });
  await send(jvm, "BOOT_COMPLETED");
  expect(await jvm.call("readRecovery")).toMatchObject({ roleHeld: "false" });
});

test("another intent, or a fault, leaves no stamp and no crash", async () => {
  await send(jvm, "VIEW");
  await jvm.setFacts({ fault: "throw", faultAt: "isRoleHeld" });
  await send(jvm, "BOOT_COMPLETED");
  expect(await jvm.call("readRecovery")).toBeNull();
});
