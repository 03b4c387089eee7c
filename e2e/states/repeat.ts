export const REPEAT_STATES = [];
