import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import useBackButton from "./useBackButton";
import useDialog, { dangerous } from "./useDialog";

const QUESTION = {
  title: "Discard your changes?",
  message: "They have not been saved.",
  actions: dangerous("Discard", "Keep editing"),
};

/** While a screen `hasChanges`, Android's Back asks before it leaves. Returns the arrow's `onBack`. */
export default function useDiscardQuestion(hasChanges) {
  const navigation = useNavigation();
  const ask = useDialog();
  // Android's Back goes to whoever took it last. A new function at each redraw would take it from the
  // open question.
  const askAndLeave = useCallback(async () => {
    if (await ask(QUESTION)) navigation.goBack();
  }, [ask, navigation]);
  useBackButton(hasChanges ? askAndLeave : null);
  return hasChanges ? askAndLeave : undefined;
}
