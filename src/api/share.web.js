import { previewPhone } from "../mock/previewPhone";

export async function shareReportFile(body) {
  previewPhone.change({ sharedFile: body });
  return (await previewPhone.ask("Share work-line-report.txt", ["Send", "Cancel"])) === "Send";
}

export const deleteReportFile = () => previewPhone.change({ sharedFile: null });
