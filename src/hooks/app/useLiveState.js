import { useCallback, useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { now } from "../../api/clock";
import { succeeds } from "../../api/faults";
import { watchForeground } from "../../api/foreground";
import CallScreening from "../../api/screening";
import { selectIsReady, selectPhone, selectValue } from "../../redux/selectors";
import { refresh, tick } from "../../redux/thunks/lifecycle";
import { overrideAndCallBackEdges } from "../../rules/status/lineStatus";
import { MINUTE } from "../../rules/time/clock";

/** The schedule flips on the minute, and an override or a call back's day at any moment. */
function untilNextBoundary(plan, at) {
  const edges = overrideAndCallBackEdges(plan).filter((edge) => edge > at);
  return Math.min(MINUTE - (at % MINUTE), ...edges.map((edge) => edge - at));
}

/**
 * Keeps the store true to the phone while the app is in front. Behind, nothing runs. `obstacle` is
 * why there is nothing true to show: "time", "fault" or null.
 */
export default function useLiveState() {
  const dispatch = useDispatch();
  const ready = useSelector(selectIsReady);
  const readAt = useSelector((state) => selectPhone(state).now);
  const emergencyDialling = useSelector((state) => selectPhone(state).emergencyDialling);
  const zoneUnread = useSelector((state) => selectPhone(state).zoneUnread);
  const overrides = useSelector(selectValue("overrides"));
  const [inFront, setInFront] = useState(true);
  const [failed, setFailed] = useState(false);

  const reload = useCallback(
    async () => setFailed(!(await succeeds("reloading", dispatch(refresh())))),
    [dispatch],
  );

  useEffect(() => {
    reload();
    return watchForeground((front) => {
      setInFront(front);
      if (front) reload();
    });
  }, [reload]);

  useEffect(() => {
    if (!inFront) return undefined;
    const subscription = CallScreening.addListener("onChange", reload);
    return () => subscription.remove();
  }, [inFront, reload]);

  useEffect(() => {
    if (!inFront || !ready) return undefined;
    // Counted from the reading, so that a boundary passed since then is not skipped.
    const wait = readAt + untilNextBoundary({ overrides, emergencyDialling }, readAt) - now();
    const timer = setTimeout(() => dispatch(tick()), Math.min(wait, MINUTE));
    return () => clearTimeout(timer);
  }, [inFront, ready, readAt, overrides, emergencyDialling, dispatch]);

  const noTime = !ready && zoneUnread ? "time" : null;
  return { ready, obstacle: failed ? "fault" : noTime, retry: reload };
}
