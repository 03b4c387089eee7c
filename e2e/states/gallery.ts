export const GALLERY_STATES = [];
