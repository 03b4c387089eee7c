import type { Logbook } from '../../src/models/logbook';
import type { Pour } from '../../src/models/pour';
import type { Tag } from '../../src/models/tag';
import { addCalendarDays, parseDateString } from '../../src/utils/dates';
import { createRecipe } from './createRecipe';
import { SAMPLE_PAINTS } from './samplePaints';
import { createSamplePhoto } from './samplePhotos';
import { SAMPLE_POURS, type SamplePour } from './samplePours';
import { SAMPLE_RECIPES } from './sampleRecipes';
import { createSampleTechniques } from './sampleTechniques';

const SALE_DELAY_IN_DAYS = 14;

function createTag(name: string): Tag {
  return { id: name, name };
}

function createPour(sample: SamplePour, currentDate: string): Pour {
  const { id, ageInDays, attemptGroupId = id, detailPhotoIds = [], tagNames = [], sale, ...values } = sample;
  const pourDate = addCalendarDays(currentDate, -ageInDays);
  const soldOn = addCalendarDays(pourDate, Math.min(SALE_DELAY_IN_DAYS, ageInDays));
  const createdAt = parseDateString(pourDate).getTime();
  let nextIdIndex = 0;
  return {
    ...values,
    id,
    attemptGroupId,
    pourDate,
    photos: [id, ...detailPhotoIds].map(createSamplePhoto),
    recipe: createRecipe(SAMPLE_RECIPES[id], () => `${id}-${nextIdIndex++}`),
    tags: tagNames.map(createTag),
    sale: sale ? { ...sale, currency: 'USD', soldOn } : null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Returns 16 pours, newest first, dated within the year that ends on `currentDate`. */
export function createSampleLogbook(currentDate: string): Logbook {
  const tagNames = new Set(SAMPLE_POURS.flatMap(sample => sample.tagNames ?? []));
  return {
    techniques: createSampleTechniques(),
    paints: Object.values(SAMPLE_PAINTS),
    tags: [...tagNames].map(createTag),
    pours: SAMPLE_POURS.map(sample => createPour(sample, currentDate)),
  };
}
