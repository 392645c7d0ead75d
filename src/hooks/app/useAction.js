import { useNavigation, useRoute } from "@react-navigation/native";
import { useContext, useEffect, useRef, useState } from "react";
import Toast from "react-native-toast-message";
import { useSelector, useStore } from "react-redux";
import { noteFault } from "../../api/faults";
import { announce } from "../../api/screenReader";
import { selectHasStorageTrouble } from "../../redux/selectors";
import { OwnerMessage } from "../../rules/app/ownerMessage";
import useDialog from "./useDialog";
import { TapGuardContext } from "./useTapGuard";

// A usual save ends before this, and shows no spinner.
const BUSY_AFTER_MS = 150;

const UNEXPECTED = "That did not work. Try again, and if it goes on, make a report under Health.";

/**
 * `run(thunk, { toast, onDone })` resolves to `{ done, result }`. `toast` is text, or makes it from
 * the result. `onDone(result)` is for moving on, so it is skipped once the owner has gone elsewhere.
 * A second tap while one is running does nothing.
 *
 * A failure stays in `error` until the next run, until the owner leaves, until the storage trouble
 * behind it ends, or until `subject`, what the action is about, changes.
 */
export default function useAction(subject) {
  const store = useStore();
  const navigation = useNavigation();
  const route = useRoute();
  const guard = useContext(TapGuardContext);
  const ask = useDialog();
  const hasTrouble = useSelector(selectHasStorageTrouble);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(null);

  if (failure && (failure.subject !== subject || (failure.hadTrouble && !hasTrouble))) {
    setFailure(null);
  }
  useEffect(() => navigation.addListener("blur", () => setFailure(null)), [navigation]);

  function show(fault) {
    if (!(fault instanceof OwnerMessage)) noteFault(`on ${route.name}`, fault);
    const message = fault instanceof OwnerMessage ? fault.message : UNEXPECTED;
    if (navigation.isFocused()) {
      setFailure({ message, subject, hadTrouble: selectHasStorageTrouble(store.getState()) });
    } else {
      const actions = [{ label: "OK", value: null, kind: "primary" }];
      ask({ title: "Your last change failed", message, actions });
    }
  }

  async function run(thunk, { toast, onDone } = {}) {
    if (running.current) return { done: false };
    running.current = true;
    // What an action changes can move something else under the finger.
    guard();
    setFailure(null);
    const timer = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    try {
      const result = await store.dispatch(thunk);
      const text = typeof toast === "function" ? toast(result) : toast;
      if (text) {
        Toast.show({ text1: text });
        announce(text);
      }
      if (navigation.isFocused()) onDone?.(result);
      return { done: true, result };
    } catch (fault) {
      show(fault);
      return { done: false };
    } finally {
      clearTimeout(timer);
      setBusy(false);
      running.current = false;
    }
  }

  return { run, busy, error: failure?.message ?? null };
}
