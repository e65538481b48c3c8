interface InputProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Toggle({ label, value, onChange }: InputProps<boolean>) {
  return (
    <button aria-pressed={value} onClick={() => onChange(!value)}>
      {label}
    </button>
  );
}

export function Select<Value extends string | number>({
  label,
  value,
  onChange,
  options,
}: InputProps<Value> & { options: [value: Value, label: string][] }) {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(options[event.target.selectedIndex][0])}>
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
