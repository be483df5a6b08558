export function VerifyCodeScreen() {
  return null;
}
