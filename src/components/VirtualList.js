import { FlashList } from '@shopify/flash-list';

// FlashList would otherwise keep a newly prepended row out of view.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A FlashList whose items are keyed by `id`. */
export default function VirtualList(listProps) {
  return (
    <FlashList
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      {...listProps}
    />
  );
}
