import { useState } from "react";
import { askFor, openSettings } from "../../redux/thunks/access";
import useAction from "../app/useAction";

/**
 * What a Fix button does. It first shows Android's dialog for `request`. If there is no such
 * request, or the owner refused it, it opens the `settings` screen. After two refusals Android
 * shows no dialog at all.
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
