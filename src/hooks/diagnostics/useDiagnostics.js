import { useSelector } from "react-redux";
import { selectPhone, selectValue } from "../../redux/selectors";
import { createReport, deleteReport, shareReport } from "../../redux/thunks/report";
import { formatAge, formatWhen } from "../../rules/labels";
import useAction from "../app/useAction";

export default function useDiagnostics() {
  const report = useSelector(selectValue("report"));
  const { zone, now } = useSelector(selectPhone);
  const { run, busy, error } = useAction();
  return {
    report: report && {
      id: report.id,
      body: report.body,
      age: formatAge(report.createdAt, now),
      sheetOpened: report.sharedAt && formatWhen(zone, report.sharedAt, now),
    },
    create: () => run(createReport()),
    share: () => run(shareReport()),
    remove: () => run(deleteReport(), { toast: "Report deleted" }),
    busy,
    error,
  };
}
