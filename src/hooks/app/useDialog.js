import { createContext, useContext } from "react";

export const DialogContext = createContext(null);

/**
 * Returns `ask({ title, message, actions })`, which resolves to the `value` of the action taken,
 * or to null when the dialog is dismissed.
 */
export default function useDialog() {
  return useContext(DialogContext);
}

/**
 * The buttons of a question about something that cannot be undone. `ask` resolves to true for yes.
 */
export const dangerous = (yes, no = "Cancel") => [
  { label: yes, value: true, kind: "danger" },
  { label: no, value: null, kind: "quiet" },
];
