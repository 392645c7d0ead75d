/** Escape stands in for Android's Back. */
export function takeBackButton(listener) {
  const onKey = (event) => event.key === "Escape" && listener();
  addEventListener("keydown", onKey);
  return () => removeEventListener("keydown", onKey);
}
