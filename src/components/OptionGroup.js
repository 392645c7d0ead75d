import { View } from "react-native";

/** Names a set of options for a screen reader. With `several`, more than one can be ticked. */
export default function OptionGroup({ label, several, ...props }) {
  // Android drops a view that only lays out its children, label and all, unless it is told not to.
  return (
    <View
      role={several ? "group" : "radiogroup"}
      aria-label={label}
      collapsable={false}
      {...props}
    />
  );
}
