export function MixingGuideScreen() {
  return null;
}
