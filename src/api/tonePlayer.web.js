import { TONES } from "../mock/fixtures";
import { previewPhone } from "../mock/previewPhone";

export async function playTone(uri) {
  const tone = TONES.find((each) => each.uri === uri);
  if (tone?.missing) throw new Error("The tone's file is gone.");
  previewPhone.change({ playing: tone?.title ?? "the system ringtone" });
  return async () => previewPhone.change({ playing: null });
}
