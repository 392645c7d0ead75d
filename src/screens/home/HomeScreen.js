import { SimIcon } from "../../assets/icons";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Footer from "../../components/Footer";
import MenuGroup from "../../components/MenuGroup";
import Screen from "../../components/Screen";
import useHome from "../../hooks/home/useHome";
import HomeMenu from "./HomeMenu";
import HomeNotices from "./HomeNotices";
import OverrideButtons from "./OverrideButtons";
import OverrideRow from "./OverrideRow";
import StatusCard from "./StatusCard";

export default function HomeScreen({ navigation }) {
  const home = useHome();

  const footer = (home.canOverride || home.error) && (
    <Footer error={home.error}>
      {home.canOverride && (
        <OverrideButtons
          prominent={home.flippingMode}
          onPress={(mode) => navigation.navigate("Override", { mode })}
        />
      )}
    </Footer>
  );

  return (
    <Screen title="Work Line" onBack={null} busy={home.busy} footer={footer}>
      {home.needsWorkSim ? (
        <EmptyState
          Icon={SimIcon}
          title="No work line yet"
          text="Every call rings until you choose one."
        >
          <Button label="Choose work SIM" onPress={() => navigation.navigate("SimPicker")} />
        </EmptyState>
      ) : (
        <StatusCard
          outlook={home.outlook}
          change={home.change}
          sim={home.sim}
          untested={home.untested}
        />
      )}
      <HomeNotices home={home} />
      {home.overrides.length > 0 && (
        <MenuGroup inset={12}>
          {home.overrides.map((row) => (
            <OverrideRow
              key={row.key}
              name={row.name}
              badge={row.badge}
              onCancel={() => home.cancelOverride(row)}
            />
          ))}
        </MenuGroup>
      )}
      <HomeMenu {...home.menu} />
    </Screen>
  );
}
