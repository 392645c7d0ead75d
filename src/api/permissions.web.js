import { previewPhone } from "../mock/previewPhone";
import { askForPermission, openSystemScreen } from "../mock/systemScreens";

export const openAppSettings = () => openSystemScreen(previewPhone, "app");

export const hasPermission = async (name) => previewPhone.state[name];

export async function requestPermissions(names) {
  for (const name of names) await askForPermission(previewPhone, name);
}

export const requestNotifications = () => askForPermission(previewPhone, "notifications");
