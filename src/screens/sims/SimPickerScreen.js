import { SimIcon } from "../../assets/icons";
import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Button from "../../components/Button";
import FixButton from "../../components/FixButton";
import Footer from "../../components/Footer";
import MenuGroup from "../../components/MenuGroup";
import MenuRow from "../../components/MenuRow";
import Notice from "../../components/Notice";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import SectionLabel from "../../components/SectionLabel";
import StorageNotice from "../../components/StorageNotice";
import { PICKER_OBSTACLES } from "../../constants/simPicker";
import useAnnouncement from "../../hooks/app/useAnnouncement";
import useGoHome from "../../hooks/app/useGoHome";
import useSimPicker from "../../hooks/sims/useSimPicker";
import { simDetails, simKind, simName } from "../../rules/sims/labels";

const QUESTION = "Which SIM is for work?";

export default function SimPickerScreen({ navigation, route }) {
  const onboarding = route.params?.onboarding;
  const goHome = useGoHome();
  const { sims, workSim, obstacle, pick, busy, error } = useSimPicker({
    onChosen: goHome,
    onAddHours: (pendingSim) => navigation.navigate("PeriodEditor", { weekday: 1, pendingSim }),
  });
  useAnnouncement(onboarding && `Last step. ${QUESTION}`);
  const blocked = PICKER_OBSTACLES[obstacle];

  const footer = (onboarding || error) && (
    <Footer error={error}>
      {onboarding && <Button kind="quiet" label="Choose later" onPress={goHome} />}
    </Footer>
  );

  return (
    <Screen title="Work SIM" busy={busy} footer={footer}>
      {onboarding && <SectionLabel>Last step</SectionLabel>}
      <AppText type="headline">{QUESTION}</AppText>
      <AppText color={COLORS.textSoft}>
        Your hours apply to this SIM only. The other rings as usual.
      </AppText>
      <StorageNotice />
      {blocked && (
        <Notice tint="amber" title={blocked.title} text={blocked.text}>
          <FixButton fix={blocked.fix} subject={blocked.title} />
        </Notice>
      )}
      {sims.length > 0 && (
        <MenuGroup>
          {sims.map((sim) => (
            <MenuRow
              key={sim.subscriptionId}
              Icon={SimIcon}
              label={simName(sim)}
              description={simDetails(sim)}
              badges={
                <Row>
                  {sim === workSim && <Badge tint="green" label="Work" />}
                  <Badge tint={sim.isEsim ? "orange" : "grey"} label={simKind(sim)} />
                </Row>
              }
              onPress={blocked ? undefined : () => pick(sim)}
            />
          ))}
        </MenuGroup>
      )}
    </Screen>
  );
}
