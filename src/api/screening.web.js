import { previewPhone } from "../mock/previewPhone";

export default previewPhone.module;
