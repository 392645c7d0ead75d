import { TONES } from "../mock/fixtures";
import { previewPhone } from "../mock/previewPhone";

let latest = 0;

export async function playTone(uri) {
  const tone = TONES.find((each) => each.uri === uri);
  if (tone?.missing) throw new Error("The tone's file is gone.");
  const own = (latest += 1);
  previewPhone.change({ playing: tone?.title ?? "the system ringtone" });
  return async () => own === latest && previewPhone.change({ playing: null });
}
