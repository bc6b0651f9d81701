/**
 * Returns the properties of `values` that differ from `initialValues`. Saving only those preserves
 * whatever another screen changed while the form was open.
 */
export function pickChangedValues<Values extends object>(
  values: Values,
  initialValues: Values,
): Partial<Values> {
  const changedValues: Partial<Values> = {};
  for (const key in values) {
    if (values[key] !== initialValues[key]) changedValues[key] = values[key];
  }
  return changedValues;
}
