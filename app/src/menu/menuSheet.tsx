import { t } from "i18next";
import type { Point, Sheet } from "@/common/sheet/sheetStore";
import { ActionMenu, type ActionMenuProps } from "@/menu/components/ActionMenu";

/** The Action Menu, ready for `openSheet`. */
export const menuSheet = (props: ActionMenuProps, anchor?: Point): Sheet => ({
  label: t("menu.title"),
  content: <ActionMenu {...props} />,
  anchor,
});
