export const INSIGHTS_STATES = [];
