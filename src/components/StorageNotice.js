import useStorageProblem from "../hooks/app/useStorageProblem";
import Button from "./Button";
import Notice from "./Notice";

/** With `always`, it also shows problems that have no effect on calls. */
export default function StorageNotice({ always }) {
  const { detail, affectsCalls, retry, discard, error } = useStorageProblem();
  if (!always && !affectsCalls) return null;
  return (
    <>
      <Notice tone="amber" title="Warning: saved data" text={detail}>
        <Button kind="outline" label="Try again" onPress={retry} />
        {discard && <Button kind="outline" label="Discard unreadable data" onPress={discard} />}
      </Notice>
      <Notice text={error} />
    </>
  );
}
