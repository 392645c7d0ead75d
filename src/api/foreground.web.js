import { previewPhone } from "../mock/previewPhone";

export const watchForeground = (listener) => previewPhone.on("resume", () => listener(true));
