export const PAYWALL_STATES = [];
