import { previewPhone } from "../mock/previewPhone";

export async function openShareSheet(body) {
  previewPhone.change({ sharedFile: body });
  await previewPhone.ask("Share work-line-report.txt", ["Send", "Cancel"]);
}

export const deleteReportFile = async () => previewPhone.change({ sharedFile: null });
