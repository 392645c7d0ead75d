import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { createStandInPhone } from "./standInPhone";

const KEY = "standInPhone";

// A dialog or a playing tone does not outlive the page.
const PASSING = { question: null, playing: null };

/** The one stand-in phone of the web preview. It lives in localStorage, beside the app's data. */
export const previewPhone = createStandInPhone({
  state: { ...JSON.parse(localStorage.getItem(KEY)), ...PASSING },
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  newId: randomUUID,
  ask: (title, options) =>
    new Promise((resolve) => {
      const answer = (option) => {
        previewPhone.change({ question: null });
        resolve(option);
      };
      previewPhone.change({ question: { title, options, answer } });
    }),
});

previewPhone.on("state", () => localStorage.setItem(KEY, JSON.stringify(previewPhone.state)));
