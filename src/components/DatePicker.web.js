import SystemPicker from "./SystemPicker";

export default function DatePicker({ value, today, last, onChange, ...props }) {
  const onClick = ({ target }) => target.showPicker();
  return (
    <SystemPicker
      Control="input"
      options={{ type: "date", value, min: today, max: last, onClick }}
      onPicked={onChange}
      {...props}
    />
  );
}
