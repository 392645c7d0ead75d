import { Audio, InterruptionModeAndroid } from "expo-av";
import ExponentAV from "expo-av/build/ExponentAV";

// Settings.System.DEFAULT_RINGTONE_URI
const SYSTEM_RINGTONE = "content://settings/system/ringtone";

// The default player, ExoPlayer, cannot open the address above.
const PLAY = { shouldPlay: true, androidImplementation: "MediaPlayer" };

// Once Android has destroyed the activity, expo-av takes the app to be in the background until the
// process dies, and then plays only in this mode. It is set on the native module directly, because
// Audio.setAudioModeAsync also switches the speakerphone.
const MODE = {
  staysActiveInBackground: true,
  shouldDuckAndroid: true,
  interruptionModeAndroid: InterruptionModeAndroid.DuckOthers,
};

/** Plays a tone, or the phone's own for null. Resolves to its stop function once it is playing. */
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
