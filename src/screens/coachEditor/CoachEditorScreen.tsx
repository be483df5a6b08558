export function CoachEditorScreen() {
  return null;
}
