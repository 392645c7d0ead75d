import { useSelector } from "react-redux";
import { selectPhone, selectValue } from "../../redux/selectors";
import { createReport, deleteReport, shareReport } from "../../redux/thunks/report";
import { formatInstant } from "../../rules/labels";
import useAction from "../app/useAction";

export default function useDiagnostics() {
  const report = useSelector(selectValue("report"));
  const { zone, now } = useSelector(selectPhone);
  const { run, error } = useAction();
  return {
    body: report?.body ?? null,
    sharedAt: report?.sharedAt ? formatInstant(zone, report.sharedAt, now) : null,
    create: () => run(createReport()),
    share: () => run(shareReport()),
    remove: () => run(deleteReport(), "Report deleted"),
    error,
  };
}
