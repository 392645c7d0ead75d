export default function SystemDialog({ title, options, answer }) {
  return (
    <div className="system">
      <div role="dialog" aria-label="Android">
        <small>Stand-in for Android</small>
        <p>{title}</p>
        {options.map((option) => (
          <button key={option} onClick={() => answer(option)}>
            {option}
          </button>
        ))}
      </div>
    </div>
  );
}
