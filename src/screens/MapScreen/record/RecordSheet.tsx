export function RecordSheet() {
  return null;
}
