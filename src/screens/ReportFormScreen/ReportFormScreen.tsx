export function ReportFormScreen() {
  return null;
}
