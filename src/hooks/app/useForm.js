import { useState } from "react";
import { useSelector } from "react-redux";
import { selectSaved } from "../../redux/selectors";
import useAction from "./useAction";

/**
 * `useAction` for a form that closes once it has saved. Its `saved` is frozen from the moment of
 * submitting. Otherwise the form would briefly report that its change clashes with what was just
 * stored.
 */
export default function useForm(subject) {
  const [whenSubmitted, setWhenSubmitted] = useState(null);
  const saved = useSelector((state) => whenSubmitted ?? selectSaved(state));
  const { run, busy, error } = useAction(subject);

  const holdingStill = (thunk) => (dispatch) => {
    setWhenSubmitted(saved);
    return dispatch(thunk).catch((fault) => {
      setWhenSubmitted(null);
      throw fault;
    });
  };

  return { saved, submit: (thunk, options) => run(holdingStill(thunk), options), busy, error };
}
