import { configureStore } from "@reduxjs/toolkit";
import phone from "./slice/phoneSlice";
import saved from "./slice/savedSlice";
import { createTurns } from "./turns";

export const createAppStore = () =>
  configureStore({
    reducer: { phone, saved },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: createTurns() },
        // Both walk all 500 decisions at each action in a development build.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
