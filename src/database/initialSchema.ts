// The statements of schema version 1. docs/database.md describes the tables.
// Text lengths are validated in src/models, because SQLite's length() and trim() apply different rules.

const LIBRARY_TABLES = [
  `CREATE TABLE technique (
     id TEXT NOT NULL PRIMARY KEY,
     name TEXT NOT NULL,
     name_key TEXT NOT NULL UNIQUE,
     is_curated INTEGER NOT NULL CHECK (is_curated IN (0, 1)),
     go_to_order INTEGER CHECK (go_to_order >= 0),
     is_go_to INTEGER GENERATED ALWAYS AS (go_to_order IS NOT NULL)
   ) STRICT`,
  `CREATE TRIGGER reject_curated_technique_update BEFORE UPDATE ON technique
     WHEN OLD.is_curated AND (NEW.name <> OLD.name OR NOT NEW.is_curated)
     BEGIN SELECT RAISE(ABORT, 'A curated technique cannot be renamed or made custom'); END`,
  `CREATE TRIGGER reject_curated_technique_delete BEFORE DELETE ON technique
     WHEN OLD.is_curated
     BEGIN SELECT RAISE(ABORT, 'A curated technique cannot be deleted'); END`,

  `CREATE TABLE paint (
     row_id INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     brand TEXT NOT NULL,
     brand_key TEXT NOT NULL,
     color_name TEXT NOT NULL,
     search_key TEXT NOT NULL UNIQUE,
     swatch_hex TEXT CHECK (swatch_hex GLOB '#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]'),
     color_family TEXT CHECK ((color_family IS NULL) = (swatch_hex IS NULL)),
     purchase_url TEXT CHECK (purchase_url LIKE 'http://%' OR purchase_url LIKE 'https://%')
   ) STRICT`,

  `CREATE TABLE tag (
     row_id INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     name TEXT NOT NULL,
     name_key TEXT NOT NULL UNIQUE
   ) STRICT`,
];

const POUR_TABLES = [
  `CREATE TABLE pour (
     row_id INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     rating INTEGER NOT NULL CHECK (rating BETWEEN 1 AND 5),
     pour_date TEXT NOT NULL CHECK (pour_date LIKE '____-__-__'),
     created_at INTEGER NOT NULL,
     updated_at INTEGER NOT NULL,
     technique_id TEXT NOT NULL REFERENCES technique (id),
     attempt_group_id TEXT NOT NULL,
     title TEXT NOT NULL,
     title_sort_key TEXT NOT NULL,
     surface_type TEXT NOT NULL CHECK (surface_type IN ('canvas', 'panel', 'tile', 'vinylRecord', 'other')),
     surface_shape TEXT NOT NULL CHECK (surface_shape IN ('rectangle', 'square', 'circle', 'oval', 'other')),
     unit TEXT NOT NULL CHECK (unit IN ('in', 'cm')),
     width REAL CHECK (width > 0 AND width <= iif(unit = 'in', 500, 1270)),
     height REAL CHECK (height > 0 AND height <= iif(unit = 'in', 500, 1270)),
     diameter REAL CHECK (diameter > 0 AND diameter <= iif(unit = 'in', 500, 1270)),
     depth REAL CHECK (depth > 0 AND depth <= iif(unit = 'in', 500, 1270)),
     notes TEXT NOT NULL,
     search_key TEXT NOT NULL
   ) STRICT`,

  `CREATE TABLE sale (
     pour_row_id INTEGER NOT NULL PRIMARY KEY REFERENCES pour (row_id) ON DELETE CASCADE,
     buyer_name TEXT NOT NULL,
     buyer_contact TEXT NOT NULL,
     price_minor INTEGER NOT NULL CHECK (price_minor >= 0),
     currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
     sold_on TEXT NOT NULL CHECK (sold_on LIKE '____-__-__')
   ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE photo (
     pour_row_id INTEGER NOT NULL REFERENCES pour (row_id) ON DELETE CASCADE,
     position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 4),
     id TEXT NOT NULL,
     file_name TEXT NOT NULL,
     width INTEGER NOT NULL CHECK (width > 0),
     height INTEGER NOT NULL CHECK (height > 0),
     PRIMARY KEY (pour_row_id, position)
   ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE pour_tag (
     pour_row_id INTEGER NOT NULL REFERENCES pour (row_id) ON DELETE CASCADE,
     tag_row_id INTEGER NOT NULL REFERENCES tag (row_id) ON DELETE CASCADE,
     position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 29),
     PRIMARY KEY (pour_row_id, tag_row_id)
   ) STRICT, WITHOUT ROWID`,
];

const RECIPE_TABLES = [
  `CREATE TABLE mix (
     pour_row_id INTEGER NOT NULL REFERENCES pour (row_id) ON DELETE CASCADE,
     id TEXT NOT NULL,
     position INTEGER NOT NULL CHECK (position >= 0),
     name TEXT NOT NULL,
     name_key TEXT NOT NULL,
     PRIMARY KEY (pour_row_id, id)
   ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE recipe_line (
     pour_row_id INTEGER NOT NULL REFERENCES pour (row_id) ON DELETE CASCADE,
     position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 99),
     paint_row_id INTEGER REFERENCES paint (row_id),
     id TEXT NOT NULL,
     kind TEXT NOT NULL CHECK (kind IN ('paint', 'medium', 'additive', 'water')),
     label TEXT,
     label_key TEXT,
     amount REAL CHECK (amount > 0 AND amount <= 100000),
     amount_unit TEXT NOT NULL CHECK (amount_unit IN ('g', 'ml', 'oz', 'parts', 'drops', 'tsp', 'tbsp', 'cup')),
     ratio_parts REAL CHECK (ratio_parts > 0 AND ratio_parts <= 100000),
     is_per_cup INTEGER NOT NULL DEFAULT 0 CHECK (is_per_cup IN (0, 1)),
     notes TEXT NOT NULL,
     mix_id TEXT,
     PRIMARY KEY (pour_row_id, position),
     FOREIGN KEY (pour_row_id, mix_id) REFERENCES mix (pour_row_id, id),
     CHECK (kind <> 'paint' OR (paint_row_id IS NOT NULL AND amount IS NOT NULL AND NOT is_per_cup)),
     CHECK (kind = 'paint' OR (paint_row_id IS NULL AND label IS NOT NULL AND label_key IS NOT NULL))
   ) STRICT, WITHOUT ROWID`,
];

const INDEXES = [
  'CREATE INDEX paint_by_brand ON paint (brand_key)',
  'CREATE INDEX pour_by_date ON pour (pour_date, created_at)',
  'CREATE INDEX pour_by_rating ON pour (rating, pour_date, created_at)',
  'CREATE INDEX pour_by_title ON pour (title_sort_key, pour_date, created_at)',
  'CREATE INDEX pour_by_technique ON pour (technique_id, rating, pour_date, created_at)',
  'CREATE INDEX pour_by_attempt_group ON pour (attempt_group_id)',
  'CREATE INDEX pour_by_created_at ON pour (created_at)',
  'CREATE INDEX pour_by_updated_at ON pour (updated_at)',
  'CREATE INDEX pour_rating_by_row_id ON pour (row_id, rating)',
  'CREATE INDEX photo_by_file_name ON photo (file_name)',
  'CREATE INDEX pour_tag_by_tag ON pour_tag (tag_row_id)',
  'CREATE INDEX mix_by_name ON mix (name_key)',
  'CREATE INDEX recipe_line_by_paint ON recipe_line (paint_row_id, pour_row_id)',
  `CREATE INDEX recipe_line_by_label ON recipe_line (kind, label_key, is_per_cup, mix_id IS NULL, mix_id)
     WHERE label_key IS NOT NULL`,
];

export const INITIAL_SCHEMA = [...LIBRARY_TABLES, ...POUR_TABLES, ...RECIPE_TABLES, ...INDEXES];
