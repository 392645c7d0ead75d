import { COLORS } from "../assets/theme/colors";
import AppText from "./AppText";

export default function SectionLabel({ children }) {
  return (
    <AppText type="section" color={COLORS.textSoft}>
      {children}
    </AppText>
  );
}
