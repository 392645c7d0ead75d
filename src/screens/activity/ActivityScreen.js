import { FlatList, StyleSheet, View } from "react-native";
import { ActivityIcon } from "../../assets/icons";
import { COLORS } from "../../assets/theme/colors";
import AppText from "../../components/AppText";
import Choices from "../../components/Choices";
import EmptyState from "../../components/EmptyState";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import { FILTERS } from "../../constants/activity";
import useActivity from "../../hooks/activity/useActivity";
import ActivityRow from "./ActivityRow";

export default function ActivityScreen() {
  const { entries, formatTime, isIncomplete, filter, setFilter } = useActivity();
  const { empty } = FILTERS.find(({ value }) => value === filter);
  return (
    <Screen
      title="Activity"
      as={FlatList}
      data={entries}
      windowSize={5}
      renderItem={({ item }) => <ActivityRow entry={item} time={formatTime(item.at)} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <Choices label="Show" options={FILTERS} chosen={[filter]} onPress={setFilter} />
          {isIncomplete && (
            <Notice
              tint="amber"
              text="Some calls could not be read, so they are not listed. See Health."
            />
          )}
          <AppText type="small" color={COLORS.textSoft}>
            For a full number, try your Phone app&apos;s call log. Some hide rejected calls.
          </AppText>
        </View>
      }
      ListEmptyComponent={isIncomplete ? null : <EmptyState Icon={ActivityIcon} {...empty} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 12 },
});
