import { createSlice } from "@reduxjs/toolkit";
import { savedRead } from "./savedSlice";

// What the phone last reported: see api/phone.js.
const phoneSlice = createSlice({
  name: "phone",
  initialState: { reading: 0, tones: {} },
  reducers: {
    timeRead(state, { payload: { zone, now } }) {
      Object.assign(state, { zone: zone ?? state.zone, now, zoneUnread: zone === undefined });
    },
    /** Readings are numbered as they begin. A slow one does not replace a later one. */
    factsRead(state, { payload }) {
      if (payload.reading > state.reading) Object.assign(state, payload);
    },
    tonesRead(state, { payload }) {
      state.tones = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(savedRead, (state, { payload: { now } }) => {
      state.now = now;
    }),
});

export const { timeRead, factsRead, tonesRead } = phoneSlice.actions;
export default phoneSlice.reducer;
