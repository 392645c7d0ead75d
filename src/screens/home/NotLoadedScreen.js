import { ScrollView, StyleSheet } from "react-native";
import { WarningIcon } from "../../assets/icons";
import { COLORS } from "../../assets/theme/colors";
import { PAGE_PADDING } from "../../assets/theme/metrics";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";

const OBSTACLES = {
  time: {
    title: "Could not read the time",
    text: "The phone did not report its time zone. Your settings are unchanged.",
  },
  fault: {
    title: "The app could not load",
    text: "Something went wrong in the app itself. Your settings are unchanged.",
  },
};

/**
 * Shown in place of the whole app when it could not load. Any other screen might then say something
 * untrue about calls.
 */
export default function NotLoadedScreen({ obstacle, onRetry }) {
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState Icon={WarningIcon} {...OBSTACLES[obstacle]}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: COLORS.page },
  content: { flexGrow: 1, justifyContent: "center", padding: PAGE_PADDING },
});
