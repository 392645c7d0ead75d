import { newId } from "../../api/crypto";
import { appVersion, describeDevice } from "../../api/device";
import { deleteReportFile, shareReportFile } from "../../api/share";
import { buildReport } from "../../rules/report";
import { commit, exclusive, save } from "../commit";
import { selectHealth } from "../selectors";
import { reload } from "./lifecycle";

export const createReport = () =>
  exclusive(async (dispatch, getState) => {
    await reload(dispatch, getState);
    const { saved, phone } = getState();
    const body = buildReport({
      device: { appVersion: appVersion(), ...describeDevice() },
      checks: selectHealth(getState()),
      workLine: saved.values.workLine,
      activity: saved.values.activity,
      phone,
    });
    const report = { id: newId(), createdAt: phone.now, body, sharedAt: null };
    await commit(dispatch, "report", () => report);
  });

export const shareReport = () => async (dispatch, getState) => {
  if (!(await shareReportFile(getState().saved.values.report.body))) return;
  await dispatch(save("report", ({ report }, { now }) => report && { ...report, sharedAt: now }));
};

export const deleteReport = () =>
  save("report", () => {
    deleteReportFile();
    return null;
  });
