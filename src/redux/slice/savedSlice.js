import { createSlice } from "@reduxjs/toolkit";
import { emptyCopy } from "../../rules/storage/copyFormat";
import { EMPTY, KEYS } from "../../rules/storage/records";

const savedSlice = createSlice({
  name: "saved",
  initialState: {
    // Storage has been read at least once.
    loaded: false,
    // Each record, by key.
    values: EMPTY,
    // The keys whose stored record could not be read. Their values are defaults for the screens.
    unreadable: [],
    // What the service holds. rules/storage/copyFormat.js lists its statuses.
    copy: emptyCopy("absent"),
    // The phone refused the latest write.
    writeFailed: false,
    // The latest read of the journal failed.
    journalUnreadable: false,
  },
  reducers: {
    /** Takes the records of some or all keys. A flag that is left out keeps its value. */
    savedRead(state, { payload }) {
      const { values, unreadable, copy } = payload;
      const { writeFailed = state.writeFailed, journalUnreadable = state.journalUnreadable } =
        payload;
      Object.assign(state.values, values);
      state.unreadable = KEYS.filter((key) =>
        (key in values ? unreadable : state.unreadable).includes(key),
      );
      Object.assign(state, { loaded: true, copy, writeFailed, journalUnreadable });
    },
    findingsWritten(state, { payload: { failed } }) {
      state.writeFailed = failed;
    },
  },
});

export const { savedRead, findingsWritten } = savedSlice.actions;
export default savedSlice.reducer;
