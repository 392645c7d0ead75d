import { ReportIcon } from "../../assets/icons";
import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import useDiagnostics from "../../hooks/diagnostics/useDiagnostics";

export default function DiagnosticsScreen() {
  const { body, sharedAt, create, share, remove, error } = useDiagnostics();
  return (
    <Screen title="Diagnostics">
      {body === null ? (
        <EmptyState
          Icon={ReportIcon}
          title="No report"
          text="A report shows how screening works on this phone. It holds no full number, and you read it before anything is sent."
        >
          <Button label="Create report" onPress={create} />
          <Notice text={error} />
        </EmptyState>
      ) : (
        <>
          <AppText color={COLORS.textSoft}>
            {sharedAt
              ? `Last shared: ${sharedAt}.`
              : "This is the whole report. It stays on this phone until you tap Share, below."}
          </AppText>
          <Card>
            <AppText testID="report" type="small" selectable>
              {body}
            </AppText>
          </Card>
          <Notice text={error} />
          <Button label="Share" onPress={share} />
          <Button kind="outline" label="Delete" onPress={remove} />
        </>
      )}
    </Screen>
  );
}
