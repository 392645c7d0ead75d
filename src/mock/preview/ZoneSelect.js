import { memo } from "react";
import { previewPhone } from "../previewPhone";

const ZONES = Intl.supportedValuesOf("timeZone");

function ZoneSelect({ timeZone }) {
  const choose = (event) => previewPhone.setClock(previewPhone.now(), event.target.value);
  return (
    <select aria-label="Time zone" value={timeZone} onChange={choose}>
      {[...new Set([...ZONES, timeZone])].map((id) => (
        <option key={id}>{id}</option>
      ))}
    </select>
  );
}

export default memo(ZoneSelect);
