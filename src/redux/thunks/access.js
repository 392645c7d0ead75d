// Opens Android's own dialogs and screens. These stay out of the queue of saves, because the owner
// may spend minutes in one.
import { orElse } from "../../api/faults";
import { openAppSettings, requestPermissions } from "../../api/permissions";
import CallScreening from "../../api/screening";
import { refresh } from "./lifecycle";

/**
 * `request` lists permissions, or "roleHeld". Resolves to whether the app then holds all of them.
 */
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
