// Android's own dialogs and screens. None waits its turn: the owner may stay in one for minutes.
import { orElse } from "../../api/faults";
import { openAppSettings, requestPermissions } from "../../api/permissions";
import CallScreening from "../../api/screening";
import { refresh } from "./lifecycle";

/** `request` names permissions or "roleHeld". Resolves to whether all of it is held afterwards. */
export const askFor = (request) => async (dispatch, getState) => {
  if (request.includes("roleHeld")) {
    // Some phones have no such dialog. The caller then offers the settings.
    await orElse("asking for the role", CallScreening.requestScreeningRole());
  } else {
    await requestPermissions(request);
  }
  await dispatch(refresh());
  return request.every((name) => getState().phone[name]);
};

export const openSettings = (screen) => () =>
  screen === "app" ? openAppSettings() : CallScreening.openSystemScreen(screen);
