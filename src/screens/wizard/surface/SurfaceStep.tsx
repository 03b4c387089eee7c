export function SurfaceStep(_props: { draft: object }) {
  return null;
}
