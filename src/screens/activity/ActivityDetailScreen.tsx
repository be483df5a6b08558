export function ActivityDetailScreen() {
  return null;
}
