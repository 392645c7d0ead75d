import { useCallback, useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { now } from "../../api/clock";
import { watchForeground } from "../../api/foreground";
import CallScreening from "../../api/screening";
import { selectPhone, selectValue } from "../../redux/selectors";
import { refresh, tick } from "../../redux/thunks/lifecycle";
import { MINUTE } from "../../rules/time";

/** The schedule flips on the minute, and an override at any moment. */
function untilNextBoundary(override, at) {
  const edges = [override?.startsAt, override?.endsAt].filter((edge) => edge > at);
  return Math.min(MINUTE - (at % MINUTE), ...edges.map((edge) => edge - at));
}

/** Keeps the store true to the phone while the app is in front. Behind, nothing runs. */
export default function useLiveState() {
  const dispatch = useDispatch();
  const readAt = useSelector((state) => selectPhone(state)?.now);
  const override = useSelector(selectValue("override"));
  const [inFront, setInFront] = useState(true);
  const [failed, setFailed] = useState(false);

  const update = useCallback(
    (thunk = refresh()) =>
      dispatch(thunk).then(
        () => setFailed(false),
        () => setFailed(true),
      ),
    [dispatch],
  );

  useEffect(() => {
    update();
    return watchForeground((front) => {
      setInFront(front);
      if (front) update();
    });
  }, [update]);

  useEffect(() => {
    if (!inFront) return undefined;
    const subscription = CallScreening.addListener("onChange", () => update());
    return () => subscription.remove();
  }, [inFront, update]);

  useEffect(() => {
    if (!inFront || readAt === undefined) return undefined;
    // Counted from the reading, so that a boundary passed since then is not skipped.
    const wait = readAt + untilNextBoundary(override, readAt) - now();
    const timer = setTimeout(() => update(tick()), Math.min(wait, MINUTE));
    return () => clearTimeout(timer);
  }, [inFront, readAt, override, update]);

  return { ready: readAt !== undefined, failed, retry: () => update() };
}
