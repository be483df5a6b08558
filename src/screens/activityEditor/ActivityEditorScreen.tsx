export function ActivityEditorScreen() {
  return null;
}
