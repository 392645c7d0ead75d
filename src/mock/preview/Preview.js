import { useEffect, useSyncExternalStore } from "react";
import { previewPhone } from "../previewPhone";
import CallControls from "./CallControls";
import ClockControls from "./ClockControls";
import PhoneControls from "./PhoneControls";
import SystemDialog from "./SystemDialog";
import "./preview.css";

const subscribe = (listener) => previewPhone.on("state", listener);

/** The real app in a phone-sized frame, beside the controls of the stand-in phone. */
export default function Preview({ children }) {
  const state = useSyncExternalStore(subscribe, () => previewPhone.state);

  useEffect(() => {
    document.documentElement.style.fontSize = state.largeText ? "200%" : "";
  }, [state.largeText]);

  return (
    <div className="preview">
      <main className="phone" aria-label="Phone">
        {state.locked ? (
          <SystemDialog
            title="The phone has restarted and is locked. The app is not running."
            options={["Unlock and open Work Line"]}
            answer={() => previewPhone.change({ locked: false })}
          />
        ) : (
          children
        )}
        {state.question && <SystemDialog {...state.question} />}
      </main>
      <aside className="panel" aria-label="Stand-in phone">
        <h1>Stand-in phone</h1>
        <p>This is the real app on a simulated phone. No real call is screened.</p>
        <CallControls state={state} />
        <ClockControls state={state} />
        <PhoneControls state={state} />
      </aside>
    </div>
  );
}
