import Constants from "expo-constants";
import { Platform } from "react-native";

export const appVersion = () => Constants.expoConfig.version;

export function describeDevice() {
  const { Manufacturer, Model, Release } = Platform.constants;
  return {
    model: `${Manufacturer} ${Model}`,
    system: `Android ${Release} (API ${Platform.Version})`,
  };
}
