import { View } from "react-native";
import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import Notice from "../../components/Notice";
import useAnnouncement from "../../hooks/app/useAnnouncement";

/** What Confirm will do. */
export default function OverridePreview({ effect, older, callBack }) {
  useAnnouncement([callBack, effect, older].filter(Boolean).join(" "));
  return (
    <>
      <Notice tint="amber" text={callBack} />
      <View testID="preview" accessible>
        <AppText type="strong" centered>
          {effect}
        </AppText>
        {older && (
          <AppText type="small" color={COLORS.textSoft} centered>
            {older}
          </AppText>
        )}
      </View>
    </>
  );
}
