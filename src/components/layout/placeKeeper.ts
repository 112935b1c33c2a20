import type { FlashListRef } from '@shopify/flash-list';
import type { ListPlace } from '../../types/listPlace';

type List = Pick<
  FlashListRef<unknown>,
  'getLayout' | 'getFirstItemOffset' | 'getWindowSize' | 'scrollToOffset'
>;

/** An item with only this many points left in view no longer counts as the top one. */
const SLIVER = 12;
/** A layout that has not moved for this long is taken as final. */
const SETTLED_MS = 250;

/**
 * Rows are measured only as they are drawn, so after a jump or a change of size
 * their offsets move for a few frames. Meanwhile the place is held: the scroll
 * follows it. At any other time it follows the scroll.
 */
export class PlaceKeeper {
  private list: List | null = null;
  private holding: ReturnType<typeof setTimeout> | undefined;
  private offset = 0;
  private target: number | undefined;
  private width: number | undefined;

  constructor(public place: ListPlace) {}

  attach = (list: List | null): void => {
    this.list = list;
    this.width = undefined;
    this.release();
  };

  hold(place = this.place): void {
    this.place = place;
    this.target = undefined;
    this.follow();
  }

  release = (): void => {
    clearTimeout(this.holding);
    this.holding = undefined;
  };

  onLayout = (): void => {
    if (this.hasNewWidth()) this.hold();
    else if (this.holding) this.follow();
  };

  /** True when the reader has moved to another place. `end` is the greatest offset. */
  onScroll(offset: number, end: number): boolean {
    const hasMoved = Math.abs(offset - this.offset) >= 1;
    if (hasMoved) this.offset = offset;
    this.onLayout();
    if (this.holding || !hasMoved || !this.list) return false;
    // On a busy device the echo of our own scroll can arrive after the hold.
    if (
      this.target !== undefined &&
      Math.abs(offset - Math.min(this.target, end)) <= 1
    )
      return false;
    this.target = undefined;
    this.place = placeAt(this.list, offset, this.place.index);
    return true;
  }

  /**
   * Opening at a row, FlashList 2.0.2 moves the rows up to it and leaves the
   * later ones where they were, which overlaps them. This lays them end to end.
   */
  restack(): void {
    let y = 0;
    for (let index = 0, row; (row = this.list?.getLayout(index)); index++) {
      row.y = y;
      y += row.height;
    }
  }

  private hasNewWidth(): boolean {
    if (!this.list?.getLayout(0)) return false;
    const before = this.width;
    this.width = this.list.getWindowSize().width;
    return this.width !== before;
  }

  private follow(): void {
    const { index, past } = this.place;
    const row = this.list?.getLayout(index);
    if (!this.list || !row) return;
    const target =
      index === 0 && past <= 0
        ? 0
        : this.list.getFirstItemOffset() + row.y + past * row.height;
    if (target !== this.target) {
      this.target = target;
      this.release();
      // Nothing can move the very top.
      if (target > 0) this.holding = setTimeout(this.release, SETTLED_MS);
    }
    this.list.scrollToOffset({ offset: target, animated: false });
  }
}

function placeAt(list: List, offset: number, near: number): ListPlace {
  const top = offset - list.getFirstItemOffset();
  const startOf = (index: number): number =>
    list.getLayout(index)?.y ?? Infinity;
  let index = list.getLayout(near) ? near : 0;
  while (index > 0 && startOf(index) > top + SLIVER) index--;
  while (startOf(index + 1) <= top + SLIVER) index++;
  const height = list.getLayout(index)?.height;
  return { index, past: height ? (top - startOf(index)) / height : 0 };
}
