import { createSlice } from "@reduxjs/toolkit";

// What the phone last reported: see api/phone.js. Null until it has.
const phoneSlice = createSlice({
  name: "phone",
  initialState: null,
  reducers: {
    phoneRead: (state, { payload }) => payload,
    timeRead: (state, { payload }) => state && { ...state, ...payload },
  },
});

export const { phoneRead, timeRead } = phoneSlice.actions;
export default phoneSlice.reducer;
