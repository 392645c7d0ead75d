import { View } from "react-native";
import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import useAnnouncement from "../../hooks/app/useAnnouncement";

/** Keeps a day and its time on one line. */
const unbroken = (sentence) =>
  sentence.replace(
    /(until )(.*\d:\d\d)/,
    (_, until, when) => until + when.replaceAll(" ", "\u00a0"),
  );

/** What Confirm will do. */
export default function OverridePreview({ effect, older }) {
  useAnnouncement([effect, older].filter(Boolean).join(" "));
  return (
    <View testID="preview" accessible>
      <AppText type="strong" centered>
        {unbroken(effect)}
      </AppText>
      {older && (
        <AppText type="small" color={COLORS.textSoft} centered>
          {older}
        </AppText>
      )}
    </View>
  );
}
