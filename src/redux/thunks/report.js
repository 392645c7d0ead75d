import { now } from "../../api/clock";
import { newId } from "../../api/crypto";
import { appVersion, describeDevice } from "../../api/device";
import { notedFaults, succeeds } from "../../api/faults";
import { deleteReportFile, openShareSheet } from "../../api/share";
import { OwnerMessage } from "../../rules/app/ownerMessage";
import { mergeFaults } from "../../rules/diagnostics/faults";
import { buildReport } from "../../rules/diagnostics/report";
import { save } from "../commit";
import { selectHealth } from "../selectors";
import { refresh } from "./lifecycle";

function reportOf(state, createdAt) {
  const { saved, phone } = state;
  const body = buildReport({
    device: { appVersion: appVersion(), ...describeDevice() },
    checks: selectHealth(state),
    faults: mergeFaults(notedFaults(), saved.values.faults),
    saved,
    phone,
  });
  return { id: newId(), createdAt, body, sharedAt: null };
}

/** Replaces any earlier report. */
export const createReport = () => async (dispatch, getState) => {
  await dispatch(refresh());
  await dispatch(save("report", (values, at) => reportOf(getState(), at)));
};

/** `sharedAt` is when the share sheet was opened. Android does not tell whether anything was sent. */
export const shareReport = () => async (dispatch, getState) => {
  const sharedAt = now();
  await openShareSheet(getState().saved.values.report.body);
  const stamp = save("report", ({ report }) => report && { ...report, sharedAt });
  if (await succeeds("noting a share", dispatch(stamp))) return;
  throw new OwnerMessage("The share sheet was opened, but the app could not make a note of it.");
};

/** The record goes first, so that a refused write changes nothing. */
export const deleteReport = () => async (dispatch) => {
  await dispatch(save("report", () => null));
  await deleteReportFile();
};
