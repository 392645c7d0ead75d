import SystemPicker from "./SystemPicker";

export default function DatePicker({ value, today, last, onChange, ...props }) {
  const range = { minimumDate: new Date(today), maximumDate: new Date(last) };
  return (
    <SystemPicker
      options={{ mode: "date", value: new Date(value), ...range }}
      onPicked={(date) => onChange(date.toISOString().slice(0, 10))}
      {...props}
    />
  );
}
