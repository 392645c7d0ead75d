import { useState } from "react";
import { useSelector } from "react-redux";
import { selectSaved } from "../../redux/selectors";
import useAction from "./useAction";

/**
 * `useAction` for a form that closes once it has saved. It `isSubmitted` from the moment of submitting,
 * unless the save fails. Its `saved` is frozen meanwhile. Otherwise the form would briefly report that
 * its change clashes with what was just stored.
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

  const submit = (thunk, options) => run(holdingStill(thunk), options);
  return { saved, submit, isSubmitted: whenSubmitted !== null, busy, error };
}
