import { Audio, InterruptionModeAndroid } from "expo-av";
import ExponentAV from "expo-av/build/ExponentAV";

// Settings.System.DEFAULT_RINGTONE_URI
const SYSTEM_RINGTONE = "content://settings/system/ringtone";

// That address only stands for a tone, and the default player, ExoPlayer, does not look it up.
const PLAY = { shouldPlay: true, androidImplementation: "MediaPlayer" };

// Once Android has destroyed the activity, expo-av takes the app to be in the background until the
// process dies, and plays only in this mode. Audio.setAudioModeAsync would also switch the speakerphone.
const MODE = {
  staysActiveInBackground: true,
  shouldDuckAndroid: true,
  interruptionModeAndroid: InterruptionModeAndroid.DuckOthers,
};

/** Plays a tone, or the phone's own for null. Resolves to what stops it, or rejects if it is not playing. */
export async function playTone(uri) {
  await ExponentAV.setAudioMode(MODE);
  const source = { uri: uri ?? SYSTEM_RINGTONE };
  // The last argument is downloadFirst: the tone is on the phone already.
  const { sound, status } = await Audio.Sound.createAsync(source, PLAY, null, false);
  // Refused the audio focus, expo-av still reports a good load.
  if (status.isPlaying) return () => sound.unloadAsync();
  await sound.unloadAsync();
  throw Object.assign(new Error("The tone loaded and did not start"), { code: "notPlaying" });
}
