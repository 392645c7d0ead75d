import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import useRingtones from "../../hooks/ringtones/useRingtones";
import ToneCard from "./ToneCard";

export default function RingtonesScreen() {
  const { rows, openSettings, error } = useRingtones();
  return (
    <Screen title="Ringtones">
      {rows.map((row) => (
        <ToneCard key={row.line} row={row} onOpenSettings={openSettings} />
      ))}
      <Notice text={error} />
      <AppText type="small" color={COLORS.textSoft}>
        Tones play once a work SIM is chosen. Whenever one might not be heard, such as with Do Not
        Disturb or Bluetooth audio, the phone rings in its usual way.
      </AppText>
    </Screen>
  );
}
