/** The item at a list's top, and the share of its height that has scrolled past. */
export interface ListPlace {
  index: number;
  past: number;
}
