import { ReportIcon } from "../../assets/icons";
import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import ButtonRow from "../../components/ButtonRow";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import Footer from "../../components/Footer";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import useDiagnostics from "../../hooks/diagnostics/useDiagnostics";

export default function DiagnosticsScreen({ route }) {
  const { report, create, share, remove, busy, error } = useDiagnostics(route.params);

  const footer = (
    <Footer error={error}>
      {report ? (
        <ButtonRow>
          <Button kind="outline" label="Delete" onPress={remove} />
          <Button label="Share" onPress={share} />
        </ButtonRow>
      ) : (
        <Button label="Create report" onPress={create} />
      )}
    </Footer>
  );

  return (
    <Screen key={report?.id} title="Diagnostics" busy={busy} footer={footer}>
      {report ? (
        <>
          <Row spread>
            <AppText type="strong">{`Made ${report.made}`}</AppText>
            <Button kind="outline" label="Renew" onPress={create} />
          </Row>
          <AppText type="small" color={COLORS.textSoft}>
            This is the whole report. It leaves the phone only through Share.
            {report.sheetOpened && ` You opened the share sheet ${report.sheetOpened}.`}
          </AppText>
          <Card>
            <AppText testID="report" type="small" selectable>
              {report.body}
            </AppText>
          </Card>
        </>
      ) : (
        <EmptyState
          Icon={ReportIcon}
          title="No report"
          text="A report shows how screening works on this phone. It holds no full number, and you read it before anything is sent."
        />
      )}
    </Screen>
  );
}
