import { BACKUP_STATES } from './states/backup';
import { DETAIL_STATES } from './states/detail';
import { GALLERY_STATES } from './states/gallery';
import { INSIGHTS_STATES } from './states/insights';
import { PAINT_STATES } from './states/paints';
import { PAYWALL_STATES } from './states/paywall';
import { RECIPE_STATES } from './states/recipe';
import { REPEAT_STATES } from './states/repeat';
import { RESTORE_STATES } from './states/restore';
import { SETTINGS_STATES } from './states/settings';
import { STARTUP_STATES } from './states/startup';
import { TAG_STATES } from './states/tags';
import { TECHNIQUE_STATES } from './states/techniques';
import { WIZARD_STATES } from './states/wizard';
import { WIZARD_PHOTO_STATES } from './states/wizardPhotos';

export const SCREEN_STATES = [
  ...STARTUP_STATES,
  ...PAYWALL_STATES,
  ...GALLERY_STATES,
  ...WIZARD_PHOTO_STATES,
  ...WIZARD_STATES,
  ...RECIPE_STATES,
  ...DETAIL_STATES,
  ...REPEAT_STATES,
  ...INSIGHTS_STATES,
  ...PAINT_STATES,
  ...SETTINGS_STATES,
  ...TECHNIQUE_STATES,
  ...TAG_STATES,
  ...BACKUP_STATES,
  ...RESTORE_STATES,
];
