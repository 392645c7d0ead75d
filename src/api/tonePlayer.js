import { Audio } from "expo-av";

// Settings.System.DEFAULT_RINGTONE_URI
const SYSTEM_RINGTONE = "content://settings/system/ringtone";

/** Plays a tone, or the phone's own for null. Resolves to what stops it. */
export async function playTone(uri) {
  const source = { uri: uri ?? SYSTEM_RINGTONE };
  // The last argument is downloadFirst: the tone is on the phone already.
  const { sound } = await Audio.Sound.createAsync(source, { shouldPlay: true }, null, false);
  return () => sound.unloadAsync();
}
