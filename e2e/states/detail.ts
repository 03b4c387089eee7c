export const DETAIL_STATES = [];
