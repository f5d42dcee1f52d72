import { type ReactElement, useId } from 'react';

interface SelectFieldProps<Value extends string> {
  label: string;
  /** Labels by value. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const id = useId();
  return (
    <div className="simulator-row">
      <label htmlFor={id}>{props.label}</label>
      <select id={id} value={props.value} onChange={(event) => props.onChange(event.target.value as Value)}>
        {Object.entries<string>(props.options).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </div>
  );
}
