import { memo } from "react";
import { StyleSheet } from "react-native";
import Badge from "../../components/Badge";
import MenuGroup from "../../components/MenuGroup";
import MenuRow from "../../components/MenuRow";
import { CALL_LINES, DECISIONS, REASONS } from "../../constants/activity";
import { callerName } from "../../rules/activity/activity";

function ActivityRow({ entry, time }) {
  const { label, tint, Icon } = DECISIONS[entry.decision];
  const reason = REASONS[entry.fault === "notAsked" ? entry.fault : entry.reason];
  return (
    <MenuGroup testID="call" style={styles.row}>
      <MenuRow
        Icon={Icon}
        tint={tint}
        label={callerName(entry)}
        description={`${time} · ${CALL_LINES[entry.isWorkLine]} · ${reason}`}
        badges={<Badge tint={tint} label={label} />}
      />
    </MenuGroup>
  );
}

export default memo(ActivityRow);

const styles = StyleSheet.create({
  // The gap between rows is padding, so that the list measures it as part of the row.
  row: { paddingBottom: 8 },
});
