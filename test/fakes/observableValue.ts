export interface ObservableValue<Value> {
  getValue(): Value;
  /** Notifies the listeners if `value` differs from the current value. */
  setValue(value: Value): void;
  subscribe(listener: (value: Value) => void): () => void;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      [...listeners].forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
