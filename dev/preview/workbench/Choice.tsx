interface Props<Value> {
  label: string;
  options: Value[];
  value: Value;
  onChange: (value: Value) => void;
  labelOf?: (value: Value) => string;
}

export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
  labelOf = String,
}: Props<Value>) {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {options.map((option) => (
          <option key={option} value={option}>
            {labelOf(option)}
          </option>
        ))}
      </select>
    </label>
  );
}
