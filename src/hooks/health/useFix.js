import { useState } from "react";
import { askFor, openSettings } from "../../redux/thunks/access";
import useAction from "../app/useAction";

/**
 * Mends one thing: through Android's dialog for `request`, and through the `settings` screen when
 * there is none or it has been refused. After two refusals Android shows no dialog at all.
 */
export default function useFix({ request, settings }) {
  const [refused, setRefused] = useState(false);
  const { run, error } = useAction();
  const fix = () =>
    request && !refused
      ? run(askFor([request]), { onDone: (granted) => setRefused(!granted) })
      : run(openSettings(settings));
  return { refused, fix, error };
}
