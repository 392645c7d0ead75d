import { createContext, useContext } from "react";

export const FontScaleContext = createContext(1);

/** The phone's text size, from one subscription for all text. */
export default function useFontScale() {
  return useContext(FontScaleContext);
}
