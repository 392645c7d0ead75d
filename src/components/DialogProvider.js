import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DialogContext } from "../hooks/app/useDialog";
import Dialog from "./Dialog";

export default function DialogProvider({ children }) {
  const [open, setOpen] = useState(null);

  const ask = useCallback(
    (question) =>
      new Promise((resolve) => {
        const onAnswer = (value) => {
          setOpen(null);
          resolve(value);
        };
        setOpen({ ...question, onAnswer });
      }),
    [],
  );

  return (
    <DialogContext value={ask}>
      {/* Not collapsable: re-parenting the native stack as a dialog opens would rebuild it. */}
      <View aria-hidden={open !== null} collapsable={false} style={styles.app}>
        {children}
      </View>
      {open && <Dialog {...open} />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
