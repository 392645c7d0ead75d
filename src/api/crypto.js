import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

export const sha256 = (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

export const newId = () => randomUUID();
