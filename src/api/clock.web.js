import { previewPhone } from "../mock/previewPhone";

export const { now } = previewPhone;
