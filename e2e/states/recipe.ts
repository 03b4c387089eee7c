export const RECIPE_STATES = [];
