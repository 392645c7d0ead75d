import { previewPhone } from "../mock/previewPhone";

export async function openShareSheet(body) {
  previewPhone.change({ sharedFile: body });
  previewPhone.ask("Share work-line-report.txt", ["Send", "Cancel"]);
}

export async function deleteReportFile() {
  if (previewPhone.state.sharedFile) previewPhone.change({ sharedFile: null });
}
