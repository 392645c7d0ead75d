import { useRef, useState } from "react";
import Toast from "react-native-toast-message";
import { useDispatch } from "react-redux";
import { OwnerMessage } from "../../rules/ownerMessage";

/**
 * `run(thunk, toast)` resolves to whether the thunk went through, and leaves a failure in `error`.
 * A second tap while one is running does nothing.
 */
export default function useAction() {
  const dispatch = useDispatch();
  const running = useRef(false);
  const [error, setError] = useState(null);

  async function run(thunk, toast) {
    if (running.current) return false;
    running.current = true;
    setError(null);
    try {
      await dispatch(thunk);
      if (toast) Toast.show({ text1: toast });
      return true;
    } catch (fault) {
      setError(
        fault instanceof OwnerMessage ? fault.message : "The phone could not do that. Try again.",
      );
      return false;
    } finally {
      running.current = false;
    }
  }

  return { run, error, clearError: () => setError(null) };
}
