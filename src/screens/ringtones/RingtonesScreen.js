import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import Footer from "../../components/Footer";
import Screen from "../../components/Screen";
import useRingtones from "../../hooks/ringtones/useRingtones";
import ToneCard from "./ToneCard";

export default function RingtonesScreen() {
  const { rows, busy, error } = useRingtones();
  return (
    <Screen title="Ringtones" busy={busy} footer={error && <Footer error={error} />}>
      {rows.map((row) => (
        <ToneCard key={row.line} row={row} />
      ))}
      <AppText type="small" color={COLORS.textSoft}>
        The volume keys do not silence these tones: tap Silence on the notification, or swipe it
        away. Whenever a tone does not play, the phone rings in its usual way.
      </AppText>
    </Screen>
  );
}
