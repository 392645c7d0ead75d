import useStorageProblem from "../hooks/app/useStorageProblem";
import Button from "./Button";
import Notice from "./Notice";

/** With `always`, it also shows problems that have no effect on calls. */
export default function StorageNotice({ always }) {
  const { detail, affectsCalls, retry, discard, acknowledge, error } = useStorageProblem();
  if (!always && !affectsCalls) return null;
  return (
    <>
      <Notice tint="amber" title="Warning: saved data" text={detail}>
        {retry && <Button kind="outline" label="Try again" onPress={retry} />}
        {acknowledge && <Button kind="outline" label="Got it" onPress={acknowledge} />}
        {discard && <Button kind="outline" label="Discard unreadable data" onPress={discard} />}
      </Notice>
      <Notice text={error} />
    </>
  );
}
