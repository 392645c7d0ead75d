import { File, Paths } from "expo-file-system";
import Share from "react-native-share";

const reportFile = () => new File(Paths.cache, "work-line-report.txt");

/** Resolves to whether the owner picked somewhere to send it. */
export async function shareReportFile(body) {
  const file = reportFile();
  file.create({ overwrite: true });
  file.write(body);
  const { success } = await Share.open({ url: file.uri, type: "text/plain", failOnCancel: false });
  return success;
}

export function deleteReportFile() {
  const file = reportFile();
  if (file.exists) file.delete();
}
