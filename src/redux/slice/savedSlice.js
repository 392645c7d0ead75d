import { createSlice } from "@reduxjs/toolkit";
import { EMPTY, KEYS } from "../../rules/records";

const savedSlice = createSlice({
  name: "saved",
  initialState: {
    loaded: false,
    values: EMPTY,
    unreadable: [],
    // The fields that the service holds, and whether they are the ones storage calls for.
    copy: null,
    inSync: true,
    writeFailed: false,
    journalUnreadable: false,
    resetPending: false,
    // Counts them, so that a journal read before one is not merged after it.
    erasures: 0,
  },
  reducers: {
    /** Takes any subset of the keys. */
    recordsRead(state, { payload }) {
      const { values, unreadable, copy, inSync, resetPending = false } = payload;
      const { writeFailed = state.writeFailed, journalUnreadable = state.journalUnreadable } =
        payload;
      Object.assign(state.values, values);
      state.unreadable = KEYS.filter((key) =>
        (key in values ? unreadable : state.unreadable).includes(key),
      );
      Object.assign(state, { copy, inSync, resetPending, writeFailed, journalUnreadable });
      state.loaded = true;
      if (payload.wasReset) state.erasures += 1;
    },
    findingsWritten(state, { payload: { failed } }) {
      state.writeFailed = failed;
    },
    erased(state) {
      state.erasures += 1;
    },
  },
});

export const { recordsRead, findingsWritten, erased } = savedSlice.actions;
export default savedSlice.reducer;
