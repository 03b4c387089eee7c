export function RecipeStep(_props: { draft: object }) {
  return null;
}
