import { View } from "react-native";
import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import Notice from "../../components/Notice";
import useAnnouncement from "../../hooks/app/useAnnouncement";
import useTapGuard from "../../hooks/app/useTapGuard";

/** What Confirm will do. A warning comes first, so that large text never pushes it out of view. */
export default function OverridePreview({ effect, end, warning }) {
  useAnnouncement([warning, `${effect}.`, end].filter(Boolean).join(" "));
  // The options move as a warning comes or goes, when the sheet makes this anew.
  useTapGuard();
  return (
    <>
      <Notice tint="amber" text={warning} />
      <View testID="preview" accessible>
        <AppText type="strong" centered>
          {effect}
        </AppText>
        <AppText type="small" color={COLORS.textSoft} centered>
          {end}
        </AppText>
      </View>
    </>
  );
}
