import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";
import { attempt } from "@/common/toast/toast";

export interface Point {
  x: number;
  y: number;
}

export interface Sheet {
  label: string;
  content: ReactNode;
  /** With one, it opens there as a pop-up rather than from the bottom. */
  anchor?: Point;
}

interface SheetState {
  sheet: Sheet | null;
  /** Counts sheets, so that each starts with fresh state. */
  serial: number;
  isOpen: boolean;
}

const REHEARSAL_MS = 100;

export const useSheet = create<SheetState>(() => ({
  sheet: null,
  serial: 0,
  isOpen: false,
}));

const mount = (sheet: Sheet, isOpen: boolean) =>
  useSheet.setState((state) => ({
    sheet,
    isOpen,
    serial: state.serial + Number(sheet !== state.sheet),
  }));

/** Lays a sheet out unseen, so that opening it takes a single frame. */
export const prepareSheet = (sheet: Sheet) => mount(sheet, false);

/** Draws a sheet unseen and drops it, since the first of a kind takes far longer than the next. */
export const rehearseSheet = (sheet: Sheet) => {
  if (useSheet.getState().serial > 0) return;
  prepareSheet(sheet);
  setTimeout(() => {
    if (useSheet.getState().sheet === sheet) useSheet.setState({ sheet: null });
  }, REHEARSAL_MS);
};

export const openSheet = (sheet: Sheet) => mount(sheet, true);

export const closeSheet = () => {
  Keyboard.dismiss();
  useSheet.setState({ isOpen: false });
};

/** The press handler of a sheet's row. */
export const closeSheetAnd = (work: () => unknown) => () => {
  closeSheet();
  attempt(work);
};
