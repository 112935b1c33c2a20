import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useIsLaidOut } from '../../hooks/useIsLaidOut';
import { useListPadding } from '../../hooks/useListPadding';
import { useSettings } from '../../stores/settingsStore';
import type { ListPlace } from '../../types/listPlace';
import { PlaceKeeper } from './placeKeeper';

export interface ReadingListHandle {
  /** Puts the item at the top, or as near it as the list's end allows. */
  jumpTo(index: number): void;
}

interface ReadingListProps<Item> {
  items: readonly Item[];
  /** Keep it stable: a new function draws every visible row again. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Rows of one type are recycled into each other. */
  itemType?: (item: Item) => string;
  initialIndex?: number;
  /** The share of that item's height that starts above the top. */
  initialPast?: number;
  /** Called when another item reaches the top. */
  onPlaceChange?: (index: number) => void;
  /** Called on every move, for a caller that must return to the very point. */
  onMove?: (place: ListPlace) => void;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  ref?: Ref<ReadingListHandle>;
}

/** Points drawn beyond the screen, so that a fling meets no blank. */
const DRAW_DISTANCE = 600;
const FIRST_PAINT_MS = 300;
/** By default the first screenful is drawn and measured two rows at a time. */
const FIRST_BATCH = { initialDrawBatchSize: 12 };

const keyOf = (_item: unknown, index: number): string => String(index);

/** A long text whose place survives a new font size, a rotation and a spell behind another screen. */
export function ReadingList<Item>({
  initialIndex = 0,
  initialPast = 0,
  ref,
  ...props
}: ReadingListProps<Item>): ReactElement | null {
  const { items, onPlaceChange, onMove } = props;
  const within = (index: number): number =>
    Math.max(0, Math.min(index, items.length - 1));
  const [keeper] = useState(
    () => new PlaceKeeper({ index: within(initialIndex), past: initialPast }),
  );

  useImperativeHandle(ref, () => ({
    jumpTo(index) {
      keeper.hold({ index: within(index), past: 0 });
      onMove?.(keeper.place);
      onPlaceChange?.(keeper.place.index);
    },
  }));

  return useIsLaidOut() ? <Rows {...props} keeper={keeper} /> : null;
}

function Rows<Item>({
  items,
  renderItem,
  itemType,
  onPlaceChange,
  onMove,
  header,
  footer,
  keeper,
}: ReadingListProps<Item> & {
  keeper: PlaceKeeper;
}): ReactElement {
  const { attach } = keeper;
  const fontSize = useSettings(settings => settings.fontSize);
  const { fontScale } = useWindowDimensions();
  useLayoutEffect(() => keeper.hold(), [keeper, fontSize, fontScale]);

  // Dropped once drawn, or FlashList would go on scrolling back to that row's start.
  const [firstDrawn, setFirstDrawn] = useState(
    Math.min(keeper.place.index, items.length - 1),
  );
  // A list that opens at its start shows one screenful before it draws any more.
  const [drawsAhead, setDrawsAhead] = useState(firstDrawn > 0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawsAhead(true), FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
  const renderRow: ListRenderItem<Item> = useCallback(
    ({ item, index }) => renderItem(item, index),
    [renderItem],
  );

  return (
    <FlashList
      ref={attach}
      testID="reading-list"
      tabIndex={0}
      data={items}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={itemType}
      initialScrollIndex={firstDrawn > 0 ? firstDrawn : undefined}
      drawDistance={drawsAhead ? DRAW_DISTANCE : 0}
      overrideProps={FIRST_BATCH}
      contentContainerStyle={useListPadding()}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onCommitLayoutEffect={() => {
        if (firstDrawn > 0) keeper.restack();
        setFirstDrawn(0);
        keeper.onLayout();
      }}
      onContentSizeChange={keeper.onLayout}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScrollBeginDrag={() => {
        keeper.release();
        Keyboard.dismiss();
      }}
      onTouchMove={keeper.release}
      {...{ onWheel: keeper.release }}
      onScroll={({
        nativeEvent: { contentOffset, contentSize, layoutMeasurement },
      }) => {
        const end = contentSize.height - layoutMeasurement.height;
        const before = keeper.place.index;
        if (!keeper.onScroll(contentOffset.y, end)) return;
        onMove?.(keeper.place);
        if (keeper.place.index !== before) onPlaceChange?.(keeper.place.index);
      }}
    />
  );
}
