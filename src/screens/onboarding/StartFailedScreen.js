import { StyleSheet, View } from "react-native";
import { WarningIcon } from "../../assets/icons";
import { COLORS } from "../../assets/theme/colors";
import { PAGE_PADDING } from "../../assets/theme/metrics";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";

export default function StartFailedScreen({ onRetry }) {
  return (
    <View style={styles.page}>
      <EmptyState
        Icon={WarningIcon}
        title="The app could not start"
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
