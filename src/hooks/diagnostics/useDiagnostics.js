import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { selectPhone, selectValue } from "../../redux/selectors";
import { createReport, deleteReport, shareReport } from "../../redux/thunks/report";
import { formatPast } from "../../rules/time/labels";
import useAction from "../app/useAction";

/**
 * With `create`, a new report is made as the screen opens. The earlier report is hidden meanwhile, and
 * shows again if that fails.
 */
export default function useDiagnostics({ create } = {}) {
  const record = useSelector(selectValue("report"));
  const [outdatedId, setOutdatedId] = useState(create ? record?.id : null);
  const report = record?.id === outdatedId ? null : record;
  const { zone, now } = useSelector(selectPhone);
  const { run, busy, error } = useAction();
  const [createOnOpening] = useState(
    () => () => create && run(createReport()).then(() => setOutdatedId(null)),
  );
  useEffect(() => void createOnOpening(), [createOnOpening]);

  return {
    report: report && {
      id: report.id,
      body: report.body,
      made: formatPast(zone, report.createdAt, now),
      sheetOpened: report.sharedAt && formatPast(zone, report.sharedAt, now),
    },
    create: () => run(createReport()),
    share: () => run(shareReport()),
    remove: () => run(deleteReport(), { toast: "Report deleted" }),
    busy,
    error,
  };
}
