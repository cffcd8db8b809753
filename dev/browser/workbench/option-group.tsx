import type { ReactElement } from 'react';

interface OptionGroupProps<Value extends string> {
  label: string;
  /** The label of each value. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const values = Object.keys(options).filter((key): key is Value => key in options);
  return (
    <div className="option-group" role="radiogroup" aria-label={label}>
      {values.map((option) => (
        <button key={option} role="radio" aria-checked={option === value} onClick={() => onChange(option)}>
          {options[option]}
        </button>
      ))}
    </div>
  );
}
