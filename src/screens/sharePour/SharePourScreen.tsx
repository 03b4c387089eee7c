export function SharePourScreen() {
  return null;
}
