import { BrowserScreen } from "@/features/Browser/screens/BrowserScreen";
import { ConvertToolkitScreen } from "@/features/ConvertToolkit/screens/ConvertToolkitScreen";
import { BackgroundScreen } from "@/features/Images/screens/BackgroundScreen";
import { ColourPickerScreen } from "@/features/Images/screens/ColourPickerScreen";
import { CropScreen } from "@/features/Images/screens/CropScreen";
import { IconSetScreen } from "@/features/Images/screens/IconSetScreen";
import { ImageConvertScreen } from "@/features/Images/screens/ImageConvertScreen";
import { ResizeScreen } from "@/features/Images/screens/ResizeScreen";
import { SizeTemplateScreen } from "@/features/Images/screens/SizeTemplateScreen";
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
  Background: BackgroundScreen,
  Browser: BrowserScreen,
  ColourPicker: ColourPickerScreen,
  ConvertToolkit: ConvertToolkitScreen,
  Crop: CropScreen,
  IconSet: IconSetScreen,
  ImageConvert: ImageConvertScreen,
  MenuEditor: MenuEditorScreen,
  NewFile: NewFileScreen,
  Preview: PreviewScreen,
  Resize: ResizeScreen,
  Server: ServerScreen,
  Settings: SettingsScreen,
  SizeTemplate: SizeTemplateScreen,
  TemplateEditor: TemplateEditorScreen,
  Templates: TemplatesScreen,
  Trash: TrashScreen,
};
