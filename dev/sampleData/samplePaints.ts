import type { Paint } from '../../src/models/paint';

function createPaint(brand: string, colorName: string, swatchHex: string): Paint {
  const id = colorName.toLowerCase().replace("'", '').replaceAll(' ', '-');
  return { id, brand, colorName, swatchHex, purchaseUrl: null };
}

function createLinkedPaint(brand: string, colorName: string, swatchHex: string): Paint {
  const paint = createPaint(brand, colorName, swatchHex);
  return { ...paint, purchaseUrl: `https://example.com/paints/${paint.id}` };
}

export const SAMPLE_PAINTS = {
  titaniumWhite: createLinkedPaint('Amsterdam', 'Titanium White', '#F7F7F2'),
  unbleachedTitanium: createPaint('Liquitex Basics', 'Unbleached Titanium', '#E2D3B5'),
  marsBlack: createPaint("Artist's Loft", 'Mars Black', '#1E1C1B'),
  paynesGray: createPaint('Liquitex Basics', "Payne's Gray", '#36424F'),
  cadmiumYellow: createPaint('Amsterdam', 'Cadmium Yellow', '#FBC910'),
  cadmiumOrange: createPaint('Pébéo', 'Cadmium Orange', '#EE7B1E'),
  coral: createPaint('Arteza', 'Coral', '#F2836B'),
  redOxide: createPaint('Liquitex Basics', 'Red Oxide', '#A5301F'),
  quinacridoneMagenta: createLinkedPaint('Liquitex Basics', 'Quinacridone Magenta', '#A31F5E'),
  permanentRose: createPaint('Winsor & Newton', 'Permanent Rose', '#DB3F73'),
  dioxazinePurple: createLinkedPaint('Liquitex Basics', 'Dioxazine Purple', '#3C1F63'),
  phthaloBlue: createLinkedPaint('Golden', 'Phthalo Blue', '#0E2F7A'),
  primaryCyan: createPaint('Amsterdam', 'Primary Cyan', '#0090CF'),
  cobaltTeal: createLinkedPaint('Golden', 'Cobalt Teal', '#22B2AC'),
  phthaloGreen: createPaint('Golden', 'Phthalo Green', '#0B5345'),
  sapGreen: createPaint('Arteza', 'Sap Green', '#4E6B25'),
  burntSienna: createPaint('Amsterdam', 'Burnt Sienna', '#8A4024'),
  gold: createPaint('DecoArt', 'Gold', '#C9A13B'),
  silver: createPaint('DecoArt', 'Silver', '#B9BCC0'),
  copper: createLinkedPaint('DecoArt', 'Copper', '#B2653A'),
  // No sample pour uses this paint.
  naplesYellow: createPaint('Winsor & Newton', 'Naples Yellow', '#F2D38B'),
};
