export function RecordToggle() {
  return null;
}
