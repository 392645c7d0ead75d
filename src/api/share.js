import { File, Paths } from "expo-file-system";
import Share from "react-native-share";

const reportFile = () => new File(Paths.cache, "work-line-report.txt");

/** Most targets report "cancelled" whether or not they sent it, so the result tells nothing. */
export async function openShareSheet(body) {
  const file = reportFile();
  file.create({ overwrite: true });
  file.write(body);
  await Share.open({ url: file.uri, type: "text/plain", failOnCancel: false });
}

export async function deleteReportFile() {
  const file = reportFile();
  if (file.exists) file.delete();
}
