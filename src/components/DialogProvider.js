import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DialogContext } from "../hooks/app/useDialog";
import Dialog from "./Dialog";

let asked = 0;

/** Shows one question at a time. Another that comes meanwhile waits behind it. */
export default function DialogProvider({ children }) {
  const [[open], setQuestions] = useState([]);

  const ask = useCallback(
    (question) =>
      new Promise((resolve) => {
        const id = (asked += 1);
        const onAnswer = (value) => {
          setQuestions((all) => all.filter((each) => each.id !== id));
          resolve(value);
        };
        setQuestions((all) => [...all, { ...question, id, onAnswer }]);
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
