import { useState } from "react";
import { decodeCopy } from "../../rules/storage/copyFormat";
import { SIMS, TONES } from "../fixtures";
import { previewPhone } from "../previewPhone";

function describe(call) {
  if (!call) return "Rang with the system ringtone. Android did not ask the app.";
  const { decision, reason } = call.entry;
  const tone = TONES.find(({ uri }) => uri === call.toneUri)?.title ?? "the system ringtone";
  const outcome = call.response === "reject" ? "Rejected" : `Rang with ${tone}`;
  return `${outcome} (${decision}/${reason}).`;
}

export default function CallControls({ state }) {
  const [number, setNumber] = useState("+12025550142");
  const [isContact, setIsContact] = useState(false);
  const [result, setResult] = useState("No call yet.");

  // Until one is picked, the eSIM goes by the name.
  const workId = (decodeCopy(state.copy).values.workLine ?? SIMS[1]).subscriptionId;
  const privateId = SIMS.find((sim) => sim.subscriptionId !== workId).subscriptionId;

  async function ring(subscriptionId) {
    setResult("Calling…");
    const skipsScreening = isContact && !state.contactsPermission;
    const handle = number.trim() ? `tel:${encodeURIComponent(number)}` : null;
    setResult(describe(skipsScreening ? null : await previewPhone.ring(subscriptionId, handle)));
  }

  async function dialEmergency() {
    await previewPhone.dial("tel:112");
    setResult("Dialled 112, on the stand-in only.");
  }

  return (
    <fieldset>
      <legend>Call</legend>
      <label>
        Caller
        <input value={number} placeholder="hidden" onChange={(e) => setNumber(e.target.value)} />
      </label>
      <label>
        <input type="checkbox" checked={isContact} onChange={() => setIsContact(!isContact)} />
        Saved contact
      </label>
      <button onClick={() => ring(workId)}>Ring work SIM</button>
      <button onClick={() => ring(privateId)}>Ring private SIM</button>
      <button onClick={dialEmergency}>Dial 112</button>
      <output aria-label="Last call">{result}</output>
      {state.playing && <p>Playing {state.playing}.</p>}
    </fieldset>
  );
}
