/** A technique or a tag. */
export type FilterOption = { id: string; name: string; pourCount: number };

/** Returns the options that a pour uses or that are in `selectedIds`, by descending `pourCount`. */
export function rankFilterOptions(options: FilterOption[], selectedIds: string[]): FilterOption[] {
  return options
    .filter(option => option.pourCount > 0 || selectedIds.includes(option.id))
    .sort((first, second) => second.pourCount - first.pourCount);
}
