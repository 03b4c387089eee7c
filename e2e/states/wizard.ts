export const WIZARD_STATES = [];
