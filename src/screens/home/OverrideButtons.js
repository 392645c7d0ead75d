import Button from "../../components/Button";
import ButtonRow from "../../components/ButtonRow";
import { LINE_STATES } from "../../constants/lineStatus";
import { OVERRIDE_MODES } from "../../rules/override/overrides";
import { OVERRIDE_ACTIONS } from "../../rules/override/sentences";

export default function OverrideButtons({ prominent, onPress }) {
  return (
    <ButtonRow>
      {OVERRIDE_MODES.map((mode) => (
        <Button
          key={mode}
          kind={mode === prominent ? "primary" : "outline"}
          Icon={LINE_STATES[mode].Icon}
          label={OVERRIDE_ACTIONS[mode]}
          onPress={() => onPress(mode)}
        />
      ))}
    </ButtonRow>
  );
}
