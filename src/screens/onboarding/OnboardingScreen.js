import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Footer from "../../components/Footer";
import IconTile from "../../components/IconTile";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import SectionLabel from "../../components/SectionLabel";
import StorageNotice from "../../components/StorageNotice";
import { ONBOARDING_STEPS } from "../../constants/onboarding";
import useAnnouncement from "../../hooks/app/useAnnouncement";
import useOnboarding from "../../hooks/onboarding/useOnboarding";

export default function OnboardingScreen({ navigation }) {
  const { step, index, satisfied, refusals, request, next, back, openSettings, busy, error } =
    useOnboarding(() => navigation.navigate("SimPicker", { onboarding: true }));

  const refused = refusals.join(" ") || null;

  const place = `Step ${index + 1} of ${ONBOARDING_STEPS.length + 1}`;
  useAnnouncement(useIsFocused() && `${place}. ${step.title}`);

  const footer = (
    <Footer>
      {satisfied ? (
        <Button label="Continue" onPress={next} />
      ) : (
        <>
          <Button label={step.action} onPress={request} />
          {refused && <Button kind="outline" label="Open settings" onPress={openSettings} />}
          <Button kind="quiet" label="Skip" onPress={next} />
        </>
      )}
    </Footer>
  );

  return (
    <Screen
      key={index}
      title="Work Line"
      onBack={back}
      busy={busy}
      reveal={error ?? refused}
      footer={footer}
    >
      <StorageNotice />
      <View style={styles.lead}>
        <IconTile Icon={step.Icon} size={72} />
        <SectionLabel>{place}</SectionLabel>
        <AppText role="heading" type="headline" centered>
          {step.title}
        </AppText>
      </View>
      <Card>
        {step.points.map((point) => (
          <View key={point} style={styles.point}>
            <View style={styles.bullet} />
            <AppText style={styles.words}>{point}</AppText>
          </View>
        ))}
      </Card>
      <Notice tint="amber" spoken text={refused} />
      <Notice text={error} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { alignItems: "center", gap: 12, paddingVertical: 16 },
  point: { flexDirection: "row", gap: 12 },
  bullet: { width: 8, height: 8, marginTop: 7, borderRadius: 4, backgroundColor: COLORS.orange },
  words: { flex: 1 },
});
