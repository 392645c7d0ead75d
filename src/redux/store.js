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
        // In a development build these two checks would walk all 500 calls at each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
