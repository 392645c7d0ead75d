/** The fonts are built into the app by the expo-font plugin, so they are ready from the start. */
export default function useTypeface() {
  return true;
}
