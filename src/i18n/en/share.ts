export const share = {
  includeRecipe: 'Include the recipe',
  privacyHint: 'Notes and sales stay private.',
  shareImage: 'Share image',
  failed: 'We couldn’t share the image. Please try again.',
  storageFull: 'Your device’s storage is full, so we couldn’t make the image. Free some space and try again.',
} as const;
