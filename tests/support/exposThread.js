/** The module's functions that share Expo's one thread. tests/build holds this to the Kotlin file. */
export const ON_EXPOS_THREAD = [
  "publishCopy",
  "readCopy",
  "removeCopy",
  "markReset",
  "clearJournal",
  "clearRecovery",
];
