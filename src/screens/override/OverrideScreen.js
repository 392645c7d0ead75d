import { useRef } from "react";
import { View } from "react-native";
import Button from "../../components/Button";
import Choices from "../../components/Choices";
import Errors from "../../components/Errors";
import Footer from "../../components/Footer";
import Notice from "../../components/Notice";
import OptionGroup from "../../components/OptionGroup";
import OptionRow from "../../components/OptionRow";
import Sheet from "../../components/Sheet";
import { MODE_LABELS } from "../../constants/lineStatus";
import useOverrideSheet from "../../hooks/override/useOverrideSheet";
import { OVERRIDE_MODES } from "../../rules/override/overrides";
import ChosenEndFields from "./ChosenEndFields";

const MODE_OPTIONS = OVERRIDE_MODES.map((value) => ({ value, label: MODE_LABELS[value] }));

export default function OverrideScreen({ navigation, route }) {
  const sheet = useOverrideSheet(route.params.mode, () => navigation.popTo("Home"));
  const { ticked, fields, choose } = sheet;
  const tickedView = useRef(null);

  // An error is at the end of the sheet. A warning and the fields are part of the ticked row.
  const error = sheet.error ?? ticked?.problem;
  const rowExtras = (ticked?.warning || fields) && `${ticked.label} ${ticked.warning}`;

  const footer = (
    <Footer>
      <Button label="Confirm" disabled={!ticked} onPress={sheet.confirm} />
    </Footer>
  );

  return (
    <Sheet
      title="Override"
      busy={sheet.busy}
      reveal={error ?? rowExtras}
      revealAt={error ? null : tickedView}
      footer={footer}
    >
      <Choices
        label="Work line"
        options={MODE_OPTIONS}
        chosen={[sheet.mode]}
        onPress={(mode) => choose({ mode })}
      />
      {/* Above the options, so that it is in view when the sheet opens, even with large text. */}
      <Notice tint="amber" spoken text={sheet.note} />
      <OptionGroup label="End point">
        {sheet.rows.map((row) => (
          <View key={row.endKind} ref={row === ticked ? tickedView : null}>
            <OptionRow
              role="radio"
              label={row.label}
              description={row.text}
              warning={row === ticked ? row.warning : null}
              active={row === ticked}
              disabled={!row.offered}
              onPress={() => choose({ endKind: row.endKind })}
            />
            {row === ticked && fields && <ChosenEndFields {...fields} />}
          </View>
        ))}
      </OptionGroup>
      <Errors errors={[sheet.error, ticked?.problem]} />
    </Sheet>
  );
}
