import useFix from "../hooks/health/useFix";
import Button from "./Button";
import Notice from "./Notice";

/**
 * `subject` tells a screen reader which of several such buttons this is. With nothing to fix
 * (`passes`), it is a quiet way to the same settings.
 */
export default function FixButton({ request, settings, subject, passes }) {
  const { refused, fix, error } = useFix({ request: passes ? null : request, settings });
  const label = passes || refused ? "Open settings" : "Fix";
  return (
    <>
      <Button
        kind={passes ? "quiet" : "primary"}
        label={label}
        aria-label={`${label}: ${subject}`}
        onPress={fix}
      />
      <Notice text={error} />
    </>
  );
}
