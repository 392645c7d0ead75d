import { ActivityIndicator } from "react-native";
import { COLORS } from "../assets/theme/colors";

export default function BusySpinner() {
  return (
    <ActivityIndicator accessible role="progressbar" aria-label="Busy" color={COLORS.orangeDark} />
  );
}
