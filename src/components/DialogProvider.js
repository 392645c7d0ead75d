import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DialogContext } from "../hooks/app/useDialog";
import Dialog from "./Dialog";

let asked = 0;

/**
 * Shows one question at a time. Another that comes meanwhile waits behind it. The provider goes when
 * Android makes the activity again, but the work that asks goes on. So each question that is open then,
 * or is asked later, counts as dismissed.
 */
export default function DialogProvider({ children }) {
  const [[open], setQuestions] = useState([]);
  const providerGone = useRef(null);

  // A layout effect, so that it has run before the effect of any screen can ask.
  useLayoutEffect(() => {
    let dismissAll;
    providerGone.current = new Promise((resolve) => (dismissAll = resolve));
    return () => dismissAll(null);
  }, []);

  const ask = useCallback(
    (question) =>
      new Promise((resolve) => {
        const id = (asked += 1);
        const onAnswer = (value) => {
          setQuestions((all) => all.filter((each) => each.id !== id));
          resolve(value);
        };
        setQuestions((all) => [...all, { ...question, id, onAnswer }]);
        providerGone.current.then(resolve);
      }),
    [],
  );

  return (
    <DialogContext value={ask}>
      {/* Not collapsable: re-parenting the native stack as a dialog opens would rebuild it. */}
      <View aria-hidden={Boolean(open)} collapsable={false} style={styles.app}>
        {children}
      </View>
      {open && <Dialog key={open.id} {...open} />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
