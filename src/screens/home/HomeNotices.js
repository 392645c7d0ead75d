import { useNavigation } from "@react-navigation/native";
import Button from "../../components/Button";
import FixButton from "../../components/FixButton";
import Notice from "../../components/Notice";
import StorageNotice from "../../components/StorageNotice";
import { FIXES, fixFor } from "../../constants/health";

/** Warns of anything that keeps calls from following the owner's hours. */
export default function HomeNotices({ home }) {
  const navigation = useNavigation();
  return (
    <>
      <StorageNotice />
      {home.needsFixing && (
        <Button label="Fix in Health" onPress={() => navigation.navigate("Health")} />
      )}
      {home.failedCalls && (
        <Notice tint="amber" text={home.failedCalls.detail}>
          <FixButton kind="outline" fix={fixFor(home.failedCalls)} subject="Recent calls" />
        </Notice>
      )}
      <Notice tint="amber" text={home.noHours}>
        <Button kind="outline" label="Add hours" onPress={() => navigation.navigate("Schedule")} />
      </Notice>
      {home.outlook.contactsRing && (
        <Notice
          tint="amber"
          text="Android screens saved contacts only with the contacts permission, which is off."
        >
          <FixButton kind="outline" fix={FIXES.contactsPermission} subject="Contacts permission" />
        </Notice>
      )}
    </>
  );
}
