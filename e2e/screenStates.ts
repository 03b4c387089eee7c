import { BACKUP_STATES } from './states/backup';
import { DETAIL_STATES } from './states/detail';
import { GALLERY_STATES } from './states/gallery';
import { INSIGHTS_STATES } from './states/insights';
import { LIBRARY_STATES } from './states/library';
import { PAYWALL_STATES } from './states/paywall';
import { RECIPE_STATES } from './states/recipe';
import { REPEAT_STATES } from './states/repeat';
import { SETTINGS_STATES } from './states/settings';
import { STARTUP_STATES } from './states/startup';
import { WIZARD_STATES } from './states/wizard';

export const SCREEN_STATES = [
  ...STARTUP_STATES,
  ...PAYWALL_STATES,
  ...GALLERY_STATES,
  ...WIZARD_STATES,
  ...RECIPE_STATES,
  ...DETAIL_STATES,
  ...REPEAT_STATES,
  ...INSIGHTS_STATES,
  ...LIBRARY_STATES,
  ...SETTINGS_STATES,
  ...BACKUP_STATES,
];
