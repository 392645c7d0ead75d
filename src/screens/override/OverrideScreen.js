import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Choices from "../../components/Choices";
import Notice from "../../components/Notice";
import OptionRow from "../../components/OptionRow";
import Sheet from "../../components/Sheet";
import TimeField from "../../components/TimeField";
import { OVERRIDE_ENDS, OVERRIDE_MODES } from "../../constants/lineStatus";
import useOverrideSheet from "../../hooks/override/useOverrideSheet";

export default function OverrideScreen({ navigation, route }) {
  const { choice, choose, summary, confirm, error } = useOverrideSheet(route.params.mode, () =>
    navigation.popTo("Home"),
  );

  return (
    <Sheet title="Override the schedule">
      <Choices
        label="Work line"
        options={OVERRIDE_MODES}
        value={choice.mode}
        onChange={(mode) => choose({ mode })}
      />
      <View role="radiogroup" aria-label="End point">
        {Object.entries(OVERRIDE_ENDS).map(([endKind, label]) => (
          <OptionRow
            key={endKind}
            role="radio"
            label={label}
            active={endKind === choice.endKind}
            onPress={() => choose({ endKind })}
          />
        ))}
      </View>
      {choice.endKind === "chosen" && (
        <TimeField
          label="End time"
          value={choice.untilMinute}
          onChange={(untilMinute) => choose({ untilMinute })}
        />
      )}
      <AppText type="strong" aria-live="polite" centered>
        {summary}
      </AppText>
      <Notice text={error} />
      <Button label="Confirm" onPress={confirm} />
    </Sheet>
  );
}
