import { Audio, InterruptionModeAndroid } from "expo-av";
import ExponentAV from "expo-av/build/ExponentAV";

// Settings.System.DEFAULT_RINGTONE_URI
const SYSTEM_RINGTONE = "content://settings/system/ringtone";

// The default player, ExoPlayer, cannot open the address above.
const PLAY = { shouldPlay: true, androidImplementation: "MediaPlayer" };

// After Android has destroyed the activity once, expo-av believes that the app is in the background
// for good. It then plays only in this mode. The mode is set on the native module directly, because
// Audio.setAudioModeAsync also switches the speakerphone.
const MODE = {
  staysActiveInBackground: true,
  shouldDuckAndroid: true,
  interruptionModeAndroid: InterruptionModeAndroid.DuckOthers,
};

/**
 * Plays a tone, or the system's ringtone for null. Once it is playing, resolves to a function that
 * stops it.
 */
export async function playTone(uri) {
  await ExponentAV.setAudioMode(MODE);
  const source = { uri: uri ?? SYSTEM_RINGTONE };
  // The last argument is downloadFirst: the tone is on the phone already.
  const { sound, status } = await Audio.Sound.createAsync(source, PLAY, null, false);
  // expo-av reports a good load even when Android refused it the audio focus.
  if (status.isPlaying) return () => sound.unloadAsync();
  await sound.unloadAsync();
  throw Object.assign(new Error("The tone loaded and did not start"), { code: "notPlaying" });
}
