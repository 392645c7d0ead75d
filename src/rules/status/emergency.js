// An emergency dialling is the owner's latest call to an emergency number, as `{ id, times }`. The
// clock may have been changed since, so `times` holds each instant at which it may have happened.
import { DAY } from "../time/clock";

const CALL_BACK_MS = DAY;

/** Converts the module's stamp. Its `age` is measured since boot, and is null after a restart. */
export const emergencyDiallingOf = ({ id, at, age = null }, now) => ({
  id,
  times: age === null ? [at] : [at, now - age],
});

/** Whether `at` is within 24 hours of the dialling, when emergency services may call back. */
export const isCallBackDue = (dialling, at) =>
  Boolean(dialling?.times.some((time) => Math.abs(at - time) < CALL_BACK_MS));

/** The instants at which `isCallBackDue` can change. */
export const callBackEdges = (dialling) =>
  (dialling?.times ?? []).flatMap((time) => [time - CALL_BACK_MS + 1, time + CALL_BACK_MS]);
