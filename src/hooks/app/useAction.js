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
 * Runs what a button does. `run(thunk, { toast, onDone })` resolves to `{ done, result }`, and does
 * nothing while an earlier run is going. `toast` is text, or a function that makes text from the
 * result. `onDone(result)` is for navigating, so it is skipped if the owner has left the screen. A
 * failure stays in `error` until the next run, or until the owner leaves. It also goes when the
 * storage trouble behind it ends, or when `subject` changes. `subject` is whatever the action is
 * about, such as a form's values.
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
    // An action can change the layout, and so move another control under the owner's finger.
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
