// The package's entry point also starts push-token registration, which this app has no use for.
import { requestPermissionsAsync } from "expo-notifications/build/NotificationPermissions";
import { PermissionsAndroid } from "react-native";

export { openSettings as openAppSettings } from "expo-linking";

const { READ_PHONE_STATE, READ_PHONE_NUMBERS, READ_CONTACTS } = PermissionsAndroid.PERMISSIONS;

// Only the first permission of each group is required. The phone number just helps the owner tell
// the SIMs apart.
const GROUPS = {
  phonePermission: [READ_PHONE_STATE, READ_PHONE_NUMBERS],
  contactsPermission: [READ_CONTACTS],
};

export const hasPermission = (name) => PermissionsAndroid.check(GROUPS[name][0]);

export const requestPermissions = (names) =>
  PermissionsAndroid.requestMultiple(names.flatMap((name) => GROUPS[name]));

export const requestNotifications = () => requestPermissionsAsync();
