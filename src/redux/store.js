import { configureStore } from "@reduxjs/toolkit";
import phone from "./slice/phoneSlice";
import saved from "./slice/savedSlice";
import toneOnTrial from "./slice/toneTrialSlice";
import { createTurns } from "./turns";

export const createAppStore = () =>
  configureStore({
    reducer: { phone, saved, toneOnTrial },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: createTurns() },
        // Both walk all 500 decisions at each action in a development build.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
