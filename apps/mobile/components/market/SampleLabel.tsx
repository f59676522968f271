export function SampleLabel() {
  return null;
}
