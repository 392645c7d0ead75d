import { StyleSheet, View } from "react-native";
import { WarningIcon } from "../../assets/icons";
import { COLORS } from "../../assets/theme/colors";
import { PAGE_PADDING } from "../../assets/theme/metrics";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";

/** Without the phone's zone, anything that Home said about calls could be wrong. */
export default function NoTimeScreen({ onRetry }) {
  return (
    <View style={styles.page}>
      <EmptyState
        Icon={WarningIcon}
        title="Could not read the time"
        text="The phone did not report its time zone. Your settings are unchanged."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: "center", padding: PAGE_PADDING, backgroundColor: COLORS.page },
});
