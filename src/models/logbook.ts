import type { Paint } from './paint';
import type { Pour } from './pour';
import type { Tag } from './tag';
import type { Technique } from './technique';

/** Every stored record, including paints, tags and techniques that no pour uses. */
export type Logbook = { techniques: Technique[]; paints: Paint[]; tags: Tag[]; pours: Pour[] };
