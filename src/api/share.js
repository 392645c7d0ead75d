import { File, Paths } from "expo-file-system";
import Share from "react-native-share";

const reportFile = () => new File(Paths.cache, "work-line-report.txt");

// Long enough for a sheet that cannot open to say so.
const OPENING_MS = 1000;

/**
 * Resolves once the sheet is open. The library's own promise settles only on the way back, and not
 * always then. Its result would tell nothing: most targets report "cancelled" even when they sent it.
 */
export async function openShareSheet(body) {
  const file = reportFile();
  file.create({ overwrite: true });
  file.write(body);
  const closed = Share.open({ url: file.uri, type: "text/plain", failOnCancel: false });
  await Promise.race([closed, new Promise((done) => setTimeout(done, OPENING_MS))]);
}

export async function deleteReportFile() {
  const file = reportFile();
  if (file.exists) file.delete();
}
