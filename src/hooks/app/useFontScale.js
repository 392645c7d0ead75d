import { createContext, useContext } from "react";

export const FontScaleContext = createContext(1);

/**
 * The phone's text size. It comes through a context, so that each text need not subscribe by
 * itself.
 */
export default function useFontScale() {
  return useContext(FontScaleContext);
}
