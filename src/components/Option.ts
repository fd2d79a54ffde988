/** One choice of a segmented control or picker. */
export interface Option<Value> {
  value: Value;
  label: string;
}
