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

/**
 * Milliseconds until the status could next change. The schedule flips on the minute, but an
 * override or a call back's 24 hours can end at any second.
 */
function untilNextBoundary(plan, at) {
  const edges = overrideAndCallBackEdges(plan).filter((edge) => edge > at);
  return Math.min(MINUTE - (at % MINUTE), ...edges.map((edge) => edge - at));
}

/**
 * Keeps the store up to date while the app is in front. In the background nothing runs. `obstacle`
 * is why the screens cannot be shown: "time", "fault" or null.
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
    // The wait is counted from the last reading of the clock, so that a change since then is not
    // missed.
    const wait = readAt + untilNextBoundary({ overrides, emergencyDialling }, readAt) - now();
    const timer = setTimeout(() => dispatch(tick()), Math.min(wait, MINUTE));
    return () => clearTimeout(timer);
  }, [inFront, ready, readAt, overrides, emergencyDialling, dispatch]);

  const noTime = !ready && zoneUnread ? "time" : null;
  return { ready, obstacle: failed ? "fault" : noTime, retry: reload };
}
