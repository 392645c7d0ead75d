import useFix from "../hooks/health/useFix";
import Button from "./Button";
import Notice from "./Notice";

/** `subject` tells a screen reader which of several such buttons this is. */
export default function FixButton({ request, settings, subject, kind = "outline" }) {
  const { asks, fix, error } = useFix({ request, settings });
  const label = asks ? "Fix" : "Open settings";
  return (
    <>
      <Button kind={kind} label={label} aria-label={`${label}: ${subject}`} onPress={fix} />
      <Notice text={error} />
    </>
  );
}
