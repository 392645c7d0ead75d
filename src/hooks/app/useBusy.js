import { createContext, useContext } from "react";

export const BusyContext = createContext(false);

/** True inside a screen or sheet that is saving. Its controls are then off, so no edit is lost. */
export default function useBusy() {
  return useContext(BusyContext);
}
