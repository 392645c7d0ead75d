import { useNavigation } from "@react-navigation/native";
import useFix from "../hooks/health/useFix";
import Button from "./Button";
import Notice from "./Notice";

/**
 * `fix` is an entry of FIXES in constants/health.js. `subject` tells a screen reader what the
 * button fixes.
 */
export default function FixButton({ fix: { route, params, label, ...way }, subject, kind }) {
  const navigation = useNavigation();
  const { refused, fix, error } = useFix(way);
  if (route)
    return <Button kind={kind} label={label} onPress={() => navigation.navigate(route, params)} />;

  const action = refused ? "Open settings" : "Fix";
  return (
    <>
      <Button kind={kind} label={action} aria-label={`${action}: ${subject}`} onPress={fix} />
      <Notice text={error} />
    </>
  );
}
