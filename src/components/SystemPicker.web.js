import { View } from "react-native";
import useBusy from "../hooks/app/useBusy";

const COVER = {
  position: "absolute",
  boxSizing: "border-box",
  width: "100%",
  height: "100%",
  opacity: 0,
  cursor: "pointer",
};

/** Android's pickers draw nothing in a browser, so the browser's own `Control` lies over the field. */
export default function SystemPicker({ Control, label, options, onPicked, children }) {
  const busy = useBusy();
  return (
    <View>
      {children}
      <Control
        aria-label={label}
        disabled={busy}
        onChange={({ target }) => target.value && onPicked(target.value)}
        style={COVER}
        {...options}
      />
    </View>
  );
}
