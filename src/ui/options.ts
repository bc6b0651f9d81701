export interface Option<Value> {
  value: Value;
  label: string;
}

/** Converts a map of labels by value into options, in the map's key order. */
export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
