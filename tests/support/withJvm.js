import { copyWith, monday, WORK_CALL } from "./examples";
import { startJvmPhone } from "./jvmPhone";

/** One JVM for the test file, wiped before each test. */
export function withJvm() {
  const jvm = {};
  beforeAll(async () => Object.assign(jvm, await startJvmPhone()));
  beforeEach(() => jvm.wipe());
  afterAll(() => jvm.stop());
  return jvm;
}

export const CLOSED_HOURS = { now: monday("18:00"), sims: WORK_CALL };
export const OPEN_HOURS = { now: monday("10:00"), sims: WORK_CALL };

/** Does what the app does when it saves. */
export async function install(jvm, changes = {}) {
  await jvm.call("publishCopy", copyWith(changes));
  for (const { line, toneUri } of changes.ringtones ?? [])
    await jvm.call("setRingtone", line, toneUri);
}

/** Screens a call on a phone with these facts, and tells what came of it. */
export async function screened(jvm, facts, call) {
  await jvm.setFacts(facts);
  const answers = await jvm.ring(call);
  await jvm.setFacts({});
  const [entry] = await jvm.activity();
  return `${answers.join("+")} ${entry.decision}/${entry.reason}`;
}

export const receiver = (name) => `app.workline.screening.${name}`;

/** What can be heard of `jvm`, and Android's broadcast of a call's state to it. */
export const listeningTo = (jvm) => ({
  sounds: async () => (await jvm.send("ringing")).map(({ sound }) => sound),
  phoneState: (state) =>
    jvm.send("broadcast", {
      receiver: receiver("CallStateReceiver"),
      action: "android.intent.action.PHONE_STATE",
      state,
    }),
});
