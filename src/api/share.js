import { File, Paths } from "expo-file-system";
import Share from "react-native-share";

const reportFile = () => new File(Paths.cache, "work-line-report.txt");

// A share sheet that cannot open reports its error within this time.
const OPENING_MS = 1000;

/**
 * Rejects if the share sheet cannot open. Otherwise it usually resolves when the owner comes back,
 * because timers stop while Android's chooser is up. The timer is there because the library's
 * promise sometimes never settles. The library's result is ignored: most apps report "cancelled"
 * even when they sent the file.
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
