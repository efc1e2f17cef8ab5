import type { IconName } from "@/common/components/Icon";
import type { Selection } from "@/files/selection";
import type { TextKey } from "@/i18n/i18n";
import type { ScreenName, ScreenParams } from "@/navigation/screenParams";
import type { MenuGroup, MenuItem } from "@/storage/menuItems";

export type Preset = "general" | "developer" | "designer";

interface ActionTraits {
  /** Stored with the user's edits, so it never changes. */
  key: string;
  group: MenuGroup;
  icon: IconName;
  label: TextKey | { text: string };
  /** What every selected entry must be. */
  appliesTo: MenuItem["appliesTo"];
  /** Where it is offered: on items (the default), on empty space, or on both. */
  scope?: "items" | "background" | "both";
  isSingle?: boolean;
  /** A further condition. It runs as the menu opens, so it must be quick. */
  when?: (selection: Selection) => boolean;
  isDestructive?: boolean;
  /** The presets that keep it on. By default, those that suit its group. */
  presets?: readonly Preset[];
  pinnedIn?: readonly (Preset | "default")[];
}

/** The screens whose params are a Selection. */
type ToolScreen = {
  [Name in ScreenName]: Selection extends ScreenParams[Name] ? Name : never;
}[ScreenName];

/** What `run` throws is shown to the user. */
export type Action = ActionTraits &
  ({ run: (selection: Selection) => unknown } | { screen: ToolScreen });

/** A function stands for actions made from records, such as one for each script. */
export type ActionList = readonly (Action | (() => readonly Action[]))[];
