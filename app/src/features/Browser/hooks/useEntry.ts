import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { GestureResponderEvent, View } from "react-native";
import { describeEntry } from "@/common/format";
import { useDetails } from "@/features/Browser/hooks/useDetails";
import { useEntryStyles } from "@/features/Browser/styles/useEntryStyles";
import { parentOf } from "@/files/paths";
import { displayPath } from "@/files/sources";
import type { FileEntry } from "@/files/types";
import { setCursor, useBrowser } from "@/navigation/browserStore";
import { useHasBeenRead } from "@/text/reading/selection";

export interface EntryProps {
  entry: FileEntry;
  /** A search's match says where it is, in place of its size and date. */
  isMatch: boolean;
  onPress: (entry: FileEntry, event: GestureResponderEvent) => void;
  onMenu: (entry: FileEntry, event?: GestureResponderEvent) => void;
}

/** What a row and a tile share: their state, and the props of their pressed area. */
export const useEntry = ({
  entry: listed,
  isMatch,
  onPress,
  onMenu,
}: EntryProps) => {
  const entry = useDetails(listed);
  const { t } = useTranslation();
  const styles = useEntryStyles();
  const ref = useRef<View>(null);
  const isSelected = useBrowser(({ selected }) => selected?.has(entry.path));
  const isRead = useHasBeenRead(entry);
  const isAtCursor = useBrowser(({ cursor }) => cursor === entry.path);

  useEffect(() => {
    if (isAtCursor) ref.current?.focus();
  }, [isAtCursor]);

  const detail = isMatch
    ? displayPath(parentOf(entry.path))
    : describeEntry(entry);
  const spoken = [
    entry.name,
    entry.itemCount !== undefined && t("browser.folder"),
    detail || t("common.loading"),
    entry.locked && t("browser.locked"),
    isRead && t("keptText.isRead"),
    entry.hidden && t("browser.hidden"),
  ];

  return {
    entry,
    detail,
    /** Undefined unless the user is selecting. */
    isSelected,
    highlight: isSelected && styles.selected,
    cursorRing: isAtCursor && styles.atCursor,
    menuButton: {
      icon: "dots-vertical" as const,
      label: t("browser.actionsFor", { name: entry.name }),
      onPress: (event: GestureResponderEvent) => onMenu(entry, event),
    },
    press: {
      ref,
      role:
        isSelected === undefined ? ("button" as const) : ("checkbox" as const),
      "aria-checked": isSelected,
      "aria-label": spoken.filter(Boolean).join(", "),
      accessibilityActions: [{ name: "longpress", label: t("menu.title") }],
      onAccessibilityAction: () => onMenu(entry),
      onFocus: () => setCursor(entry.path),
      onBlur: () =>
        useBrowser.getState().cursor === entry.path && setCursor(null),
      onPress: (event: GestureResponderEvent) => onPress(entry, event),
    },
  };
};
