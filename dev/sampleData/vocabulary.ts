// Lists that the generator samples with a skew have their most frequent items first.

export const TITLE_ADJECTIVES = [
  'Blue',
  'Amber',
  'Quiet',
  'Molten',
  'Winter',
  'Velvet',
  'Coastal',
  'Midnight',
  'Wild',
  'Pale',
  'Electric',
  'Misty',
];

export const TITLE_NOUNS = [
  'Bloom',
  'Tide',
  'Canyon',
  'Lagoon',
  'Ember',
  'Orchid',
  'Geode',
  'Storm',
  'Meadow',
  'Nebula',
  'Drift',
  'Marble',
];

export const TAG_NAMES = [
  'ocean',
  'cells',
  'metallic',
  'floral',
  'gift',
  'commission',
  'stone',
  'warm',
  'pastel',
  'galaxy',
  'coasters',
  'experiment',
  'resin',
  'workshop',
];

export const NOTE_SENTENCES = [
  'The cells opened up after a minute.',
  'One quick pass with the torch.',
  'Mixed to the consistency of warm honey.',
  'Fine lacing along the edges.',
  'Tilted slowly, corners last.',
  'Let the cups rest overnight to clear the bubbles.',
  'Dried darker than it looked wet.',
  'The white sank, so thin it more next time.',
  'Humid day: took four days to dry.',
  'Sealed with two coats of gloss varnish.',
  'Lost the best part over the side.',
  'The table was not level and the center drifted.',
  'Saved the runoff for pendants.',
  'Some crazing where the paint pooled.',
];

export const BUYER_NAMES = ['Craft fair visitor', 'J. Doe', 'Open studio guest', 'Online order'];
