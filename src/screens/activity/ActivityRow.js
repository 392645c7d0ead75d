import { memo } from "react";
import Badge from "../../components/Badge";
import MenuGroup from "../../components/MenuGroup";
import MenuRow from "../../components/MenuRow";
import { CALL_LINES, DECISIONS, REASONS } from "../../constants/activity";

function ActivityRow({ entry, time }) {
  const { label, tone, Icon } = DECISIONS[entry.decision];
  return (
    <MenuGroup testID="call">
      <MenuRow
        Icon={Icon}
        tone={tone}
        label={`${CALL_LINES[entry.isWorkLine]} ${entry.callerMasked}`}
        description={`${time} · ${REASONS[entry.reason]}`}
        badges={<Badge tone={tone} label={label} />}
      />
    </MenuGroup>
  );
}

export default memo(ActivityRow);
