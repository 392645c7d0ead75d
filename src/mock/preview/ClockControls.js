import { useEffect, useState } from "react";
import { DAY, HOUR, wallClock, weekdayAt } from "../../rules/time/clock";
import { dayName, formatTimestamp } from "../../rules/time/labels";
import { previewPhone } from "../previewPhone";
import { zoneTable } from "../zoneTable";
import ZoneSelect from "./ZoneSelect";

const zoneAround = (id, at) => zoneTable(id, at - 2 * DAY, at + 2 * DAY);

function instantOf(local, id) {
  const wall = Date.parse(`${local}Z`);
  const zone = zoneAround(id, wall);
  const offsetAt = (at) => wallClock(zone, at) - at;
  return wall - offsetAt(wall - offsetAt(wall));
}

export default function ClockControls({ state: { timeZone } }) {
  const [, redraw] = useState();
  useEffect(() => {
    const timer = setInterval(() => redraw({}), 1000);
    return () => clearInterval(timer);
  }, []);

  const now = previewPhone.now();
  const zone = zoneAround(timeZone, now);
  const shown = formatTimestamp(zone, now).slice(0, 16);

  function setClock(event) {
    event.preventDefault();
    const move = previewPhone[event.nativeEvent.submitter.value];
    move(instantOf(event.target.elements.local.value, timeZone));
  }

  return (
    <fieldset>
      <legend>
        Clock: {dayName(weekdayAt(zone, now))} {shown}
      </legend>
      <form onSubmit={setClock}>
        <input
          name="local"
          type="datetime-local"
          aria-label="Date and time"
          defaultValue={shown.replace(" ", "T")}
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
          required
        />
        <button value="setClock">Set clock</button>
        <button value="correctClock" title="Moves the clock with no time passing">
          Correct it
        </button>
      </form>
      <button onClick={() => previewPhone.setClock(previewPhone.now() + HOUR)}>+1 hour</button>
      <ZoneSelect timeZone={timeZone} />
    </fieldset>
  );
}
