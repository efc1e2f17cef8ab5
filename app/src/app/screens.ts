import { BrowserScreen } from "@/features/Browser/screens/BrowserScreen";
import { ConvertToolkitScreen } from "@/features/ConvertToolkit/screens/ConvertToolkitScreen";
import { MenuEditorScreen } from "@/features/MenuEditor/screens/MenuEditorScreen";
import { NewFileScreen } from "@/features/NewFile/screens/NewFileScreen";
import { PreviewScreen } from "@/features/Preview/screens/PreviewScreen";
import { ServerScreen } from "@/features/Server/screens/ServerScreen";
import { SettingsScreen } from "@/features/Settings/screens/SettingsScreen";
import { TemplateEditorScreen } from "@/features/Templates/screens/TemplateEditorScreen";
import { TemplatesScreen } from "@/features/Templates/screens/TemplatesScreen";
import { TrashScreen } from "@/features/Trash/screens/TrashScreen";

/** Every screen, by the name that `navigate` takes. */
export const screens = {
  Browser: BrowserScreen,
  ConvertToolkit: ConvertToolkitScreen,
  MenuEditor: MenuEditorScreen,
  NewFile: NewFileScreen,
  Preview: PreviewScreen,
  Server: ServerScreen,
  Settings: SettingsScreen,
  TemplateEditor: TemplateEditorScreen,
  Templates: TemplatesScreen,
  Trash: TrashScreen,
};
