export const LIBRARY_STATES = [];
