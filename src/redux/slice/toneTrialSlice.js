import { createSlice } from "@reduxjs/toolkit";

// True from opening the tone picker until the tone that was picked is saved or given up.
const toneTrialSlice = createSlice({
  name: "toneOnTrial",
  initialState: false,
  reducers: { toneTrialChanged: (state, { payload }) => payload },
});

export const { toneTrialChanged } = toneTrialSlice.actions;
export default toneTrialSlice.reducer;
