import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import {
  type ReactElement,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import type { Point } from "@/common/sheet/sheetStore";
import { useLayout } from "@/context/breakpoints";
import { EntryRow } from "@/features/Browser/components/EntryRow";
import { EntryTile } from "@/features/Browser/components/EntryTile";
import { ListControls } from "@/features/Browser/components/ListControls";
import { PullToRefresh } from "@/features/Browser/components/PullToRefresh";
import { useEntryHandlers } from "@/features/Browser/hooks/useEntryHandlers";
import { useListGeometry } from "@/features/Browser/hooks/useListGeometry";
import type { Listing } from "@/features/Browser/hooks/useListing";
import { useMenuTriggers } from "@/features/Browser/hooks/useMenuTriggers";
import { selectionAt } from "@/features/Browser/services/selections";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";
import type { FileEntry } from "@/files/types";
import { settings } from "@/storage/settings";

interface FileListProps {
  listing: Listing;
  empty: ReactElement;
  footer?: ReactElement;
}

/** In points. Enough that a fling meets no blank rows. */
const DRAW_AHEAD = 750;

const pathOf = ({ path }: FileEntry) => path;
/** New items at the top should push the others down, not hide above them. */
const NO_ANCHORING = { disabled: true };

/** How far each folder was scrolled, for coming back to it. */
const scrollOffsets = new Map<string, number>();

export const FileList = ({
  listing: { folder, query, shown, refresh },
  empty,
  footer,
}: FileListProps) => {
  const styles = useBrowserStyles();
  const isGrid = settings.use(({ view }) => view === "grid");
  const window = useWindowDimensions();
  const tileWidth =
    (useLayout().isWide ? 164 : 150) * Math.max(1, window.fontScale);
  const [width, setWidth] = useState(window.width);
  const columns = isGrid ? Math.max(1, Math.floor(width / tileWidth)) : 1;

  const shownRef = useRef(shown);
  useLayoutEffect(() => {
    shownRef.current = shown;
  }, [shown]);

  const { listRef, indexAt, reveal } = useListGeometry();
  const handlers = useEntryHandlers(shownRef);
  const { gesture, onContextMenu } = useMenuTriggers(
    useCallback(
      (point: Point) =>
        selectionAt(shownRef.current, shownRef.current[indexAt(point)]),
      [indexAt],
    ),
  );

  const isMatch = query !== "";
  const Entry = isGrid ? EntryTile : EntryRow;
  const renderItem = useCallback<ListRenderItem<FileEntry>>(
    ({ item }) => <Entry entry={item} isMatch={isMatch} {...handlers} />,
    [Entry, isMatch, handlers],
  );

  const place = [folder, columns, isMatch, shown.length > 0].join();
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="files"
        style={styles.fill}
        onContextMenu={onContextMenu}
        // A screen that is covered measures zero on web.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width && setWidth(layout.width)
        }
      >
        <ListControls shown={shown} columns={columns} reveal={reveal} />
        <FlashList
          key={place}
          ref={listRef}
          data={shown}
          numColumns={columns}
          drawDistance={DRAW_AHEAD}
          keyExtractor={pathOf}
          renderItem={renderItem}
          ListEmptyComponent={empty}
          ListFooterComponent={footer}
          contentContainerStyle={[styles.list, isGrid && styles.grid]}
          maintainVisibleContentPosition={NO_ANCHORING}
          keyboardShouldPersistTaps="handled"
          refreshControl={<PullToRefresh onRefresh={refresh} />}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
            // On web a last event can follow the list's removal, and reads zero.
            if (isMatch || !layoutMeasurement.height) return;
            scrollOffsets.set(place, contentOffset.y);
          }}
          onLoad={() =>
            listRef.current?.scrollToOffset({
              offset: scrollOffsets.get(place) ?? 0,
              animated: false,
            })
          }
        />
      </View>
    </GestureDetector>
  );
};
