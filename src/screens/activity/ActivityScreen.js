import { FlatList } from "react-native";
import { ActivityIcon } from "../../assets/icons";
import Choices from "../../components/Choices";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import { FILTERS } from "../../constants/activity";
import useActivity from "../../hooks/activity/useActivity";
import ActivityRow from "./ActivityRow";

const NO_CALLS = {
  title: "No work calls yet",
  text: "Each call shows up here, with what happened and why.",
};
const NO_MATCH = { title: "No such calls", text: "Choose All to see the others." };

export default function ActivityScreen() {
  const { entries, hasAny, formatTime, filter, setFilter } = useActivity();
  return (
    <Screen
      title="Activity"
      as={FlatList}
      data={entries}
      windowSize={5}
      renderItem={({ item }) => <ActivityRow entry={item} time={formatTime(item.at)} />}
      ListHeaderComponent={
        <Choices label="Show" options={FILTERS} value={filter} onChange={setFilter} />
      }
      ListEmptyComponent={<EmptyState Icon={ActivityIcon} {...(hasAny ? NO_MATCH : NO_CALLS)} />}
    />
  );
}
