import { simKind, slotName } from "../../rules/sims/labels";
import { SIMS } from "../fixtures";
import { previewPhone } from "../previewPhone";

const SWITCHES = {
  phonePermission: "Phone permission",
  contactsPermission: "Contacts permission",
  roleHeld: "Screening role",
  notifications: "Notifications",
  batteryExempt: "Battery exempt",
  systemDialler: "System dialler",
  doNotDisturb: "Do Not Disturb",
  toneMuted: "Mutes app tones",
  mediaMuted: "Media volume off",
  largeText: "200% text",
};

const FAULTS = {
  "": "None",
  throw: "Throw",
  delay: "Delay over 2 s",
  noSim: "No SIM",
  neverRinging: "No SIM reads ringing",
  notAsked: "Android never asks",
  slowSave: "Slow saves",
};

// On a phone, these are changed outside the app, which sees them when it resumes.
function changeAndResume(changes) {
  previewPhone.change(changes);
  previewPhone.emit("resume");
}

function reinstall() {
  localStorage.clear();
  location.reload();
}

export default function PhoneControls({ state }) {
  const isIn = (sim) => state.sims.some((each) => each.subscriptionId === sim.subscriptionId);

  // A SIM comes and goes with the app in front.
  function toggleSim(sim) {
    previewPhone.change({ sims: SIMS.filter((each) => isIn(each) !== (each === sim)) });
    previewPhone.emit("onChange");
  }

  const toggle = (label, checked, onChange) => (
    <label key={label} className="half">
      <input type="checkbox" checked={checked} onChange={onChange} />
      {label}
    </label>
  );

  return (
    <fieldset>
      <legend>Phone</legend>
      {SIMS.map((sim) =>
        toggle(`${slotName(sim.slotIndex)}: ${simKind(sim)}`, isIn(sim), () => toggleSim(sim)),
      )}
      {Object.entries(SWITCHES).map(([name, label]) =>
        toggle(label, Boolean(state[name]), () => changeAndResume({ [name]: !state[name] })),
      )}
      <label>
        Fault
        <select
          value={state.fault ?? ""}
          onChange={(event) => changeAndResume({ fault: event.target.value || null })}
        >
          {Object.entries(FAULTS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <button onClick={previewPhone.reboot}>Reboot</button>
      <button onClick={reinstall}>Fresh install</button>
      {state.sharedFile && <p>work-line-report.txt is in the app&apos;s cache.</p>}
    </fieldset>
  );
}
