import { useNavigation } from "@react-navigation/native";
import Button from "../../components/Button";
import FixButton from "../../components/FixButton";
import Notice from "../../components/Notice";
import StorageNotice from "../../components/StorageNotice";
import { FIXES } from "../../constants/health";

/** Whatever stands between the owner's hours and what calls really meet. */
export default function HomeNotices({ home }) {
  const navigation = useNavigation();
  return (
    <>
      <StorageNotice />
      {home.needsFixing && (
        <Button label="Fix in Health" onPress={() => navigation.navigate("Health")} />
      )}
      {home.recentCallsFail && (
        <Notice
          tint="amber"
          text="The app could not tell which SIM your last calls were on, so they rang."
        >
          <Button
            kind="outline"
            label="Open Diagnostics"
            onPress={() => navigation.navigate("Diagnostics")}
          />
        </Notice>
      )}
      <Notice tint="amber" text={home.noHours}>
        <Button kind="outline" label="Add hours" onPress={() => navigation.navigate("Schedule")} />
      </Notice>
      {home.contactsStillRing && (
        <Notice
          tint="amber"
          text="Saved contacts still ring, because the contacts permission is off."
        >
          <FixButton kind="outline" fix={FIXES.contactsPermission} subject="Contacts permission" />
        </Notice>
      )}
    </>
  );
}
