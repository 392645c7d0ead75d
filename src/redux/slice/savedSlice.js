import { createSlice } from "@reduxjs/toolkit";
import { EMPTY, KEYS } from "../../rules/records";

const savedSlice = createSlice({
  name: "saved",
  initialState: {
    values: EMPTY,
    unreadable: [],
    // The fields that the service holds, and whether they are the ones storage calls for.
    copy: null,
    inSync: true,
    writeFailed: false,
  },
  reducers: {
    /** Takes any subset of the keys. */
    recordsRead(state, { payload: { values, unreadable } }) {
      Object.assign(state.values, values);
      state.unreadable = KEYS.filter((key) =>
        (key in values ? unreadable : state.unreadable).includes(key),
      );
    },
    copyHeld(state, { payload: { copy, inSync } }) {
      Object.assign(state, { copy, inSync });
    },
    writeEnded(state, { payload: { failed } }) {
      state.writeFailed = failed;
    },
  },
});

export const { recordsRead, copyHeld, writeEnded } = savedSlice.actions;
export default savedSlice.reducer;
