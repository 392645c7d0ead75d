import { View } from "react-native";
import Button from "../../components/Button";
import Choices from "../../components/Choices";
import Errors from "../../components/Errors";
import Footer from "../../components/Footer";
import Notice from "../../components/Notice";
import OptionRow from "../../components/OptionRow";
import Sheet from "../../components/Sheet";
import { END_LABELS, MODE_LABELS } from "../../constants/lineStatus";
import useOverrideSheet from "../../hooks/override/useOverrideSheet";
import { OVERRIDE_MODES } from "../../rules/override/overrides";
import ChosenEndFields from "./ChosenEndFields";
import OverridePreview from "./OverridePreview";

const MODE_OPTIONS = OVERRIDE_MODES.map((value) => ({ value, label: MODE_LABELS[value] }));

export default function OverrideScreen({ navigation, route }) {
  const sheet = useOverrideSheet(route.params.mode, () => navigation.popTo("Home"));
  const { choice, choose, preview } = sheet;

  const footer = (
    <Footer>
      <Button label="Confirm" onPress={sheet.confirm} />
    </Footer>
  );

  return (
    <Sheet title="Override" busy={sheet.busy} reveal={sheet.error} footer={footer}>
      <Choices
        label="Work line"
        options={MODE_OPTIONS}
        chosen={[choice.mode]}
        onPress={(mode) => choose({ mode })}
      />
      {/* Above the options, so that large text never pushes it out of view. */}
      <Notice tint="amber" spoken text={preview?.callBack} />
      <View role="radiogroup" aria-label="End point">
        {sheet.ends.map(({ endKind, time }) => (
          <View key={endKind}>
            <OptionRow
              role="radio"
              label={END_LABELS[endKind]}
              description={time}
              active={endKind === choice.endKind}
              onPress={() => choose({ endKind })}
            />
            {endKind === "chosen" && choice.endKind === "chosen" && <ChosenEndFields {...sheet} />}
          </View>
        ))}
      </View>
      {preview && <OverridePreview {...preview} />}
      <Errors errors={[sheet.error, sheet.problem]} />
    </Sheet>
  );
}
