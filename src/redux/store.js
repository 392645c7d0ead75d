import { configureStore } from "@reduxjs/toolkit";
import phone from "./slice/phoneSlice";
import saved from "./slice/savedSlice";

export function createAppStore() {
  let last = Promise.resolve();
  /** Runs tasks one at a time, so that no save or reload sees another half done. */
  const inTurn = (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };

  return configureStore({
    reducer: { phone, saved },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: inTurn },
        // Both walk all 500 decisions at each action in a development build.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
