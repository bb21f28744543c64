/** One row of buttons. `options` maps each button's text to its value. */
export default function Choice({ label, options, value, onChange }) {
  return (
    <div className="control-row" role="group" aria-label={label}>
      <span>{label}</span>
      {Object.entries(options).map(([text, optionValue]) => (
        <button
          key={text}
          aria-pressed={value === undefined ? undefined : optionValue === value}
          onClick={() => onChange(optionValue)}
        >
          {text}
        </button>
      ))}
    </div>
  );
}
