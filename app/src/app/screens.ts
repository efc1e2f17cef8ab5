import type { FunctionComponent } from "react";
import { AppCleanupScreen } from "@/features/AppCleanup/screens/AppCleanupScreen";
import { LinkedAppScreen } from "@/features/AppCleanup/screens/LinkedAppScreen";
import { EncryptedZipScreen } from "@/features/Archive/screens/EncryptedZipScreen";
import { BatchRenameScreen } from "@/features/BatchRename/screens/BatchRenameScreen";
import { BrowserScreen } from "@/features/Browser/screens/BrowserScreen";
import { ConvertToolkitScreen } from "@/features/ConvertToolkit/screens/ConvertToolkitScreen";
import { FavouriteAppScreen } from "@/features/Favourites/screens/FavouriteAppScreen";
import { FavouritesScreen } from "@/features/Favourites/screens/FavouritesScreen";
import { FolderIconScreen } from "@/features/FolderIcon/screens/FolderIconScreen";
import { BackgroundScreen } from "@/features/Images/screens/BackgroundScreen";
import { ColourPickerScreen } from "@/features/Images/screens/ColourPickerScreen";
import { CropScreen } from "@/features/Images/screens/CropScreen";
import { IconSetScreen } from "@/features/Images/screens/IconSetScreen";
import { ImageConvertScreen } from "@/features/Images/screens/ImageConvertScreen";
import { ResizeScreen } from "@/features/Images/screens/ResizeScreen";
import { SizeTemplateScreen } from "@/features/Images/screens/SizeTemplateScreen";
import { MenuEditorScreen } from "@/features/MenuEditor/screens/MenuEditorScreen";
import { PreviewScreen } from "@/features/Preview/screens/PreviewScreen";
import { PrivacyScreen } from "@/features/Privacy/screens/PrivacyScreen";
import { ScanScreen } from "@/features/Scan/screens/ScanScreen";
import { ScriptEditorScreen } from "@/features/Scripts/screens/ScriptEditorScreen";
import { ScriptLogScreen } from "@/features/Scripts/screens/ScriptLogScreen";
import { ScriptsScreen } from "@/features/Scripts/screens/ScriptsScreen";
import { ServerScreen } from "@/features/Server/screens/ServerScreen";
import { SettingsScreen } from "@/features/Settings/screens/SettingsScreen";
import { NewFileScreen } from "@/features/Templates/screens/NewFileScreen";
import { TemplateEditorScreen } from "@/features/Templates/screens/TemplateEditorScreen";
import { TemplatesScreen } from "@/features/Templates/screens/TemplatesScreen";
import { TrashScreen } from "@/features/Trash/screens/TrashScreen";
import type { ScreenName, ScreenProps } from "@/navigation/screenParams";

export const screensByName: {
  [Name in ScreenName]: FunctionComponent<ScreenProps<Name>>;
} = {
  AppCleanup: AppCleanupScreen,
  Background: BackgroundScreen,
  BatchRename: BatchRenameScreen,
  Browser: BrowserScreen,
  ColourPicker: ColourPickerScreen,
  ConvertToolkit: ConvertToolkitScreen,
  Crop: CropScreen,
  EncryptedZip: EncryptedZipScreen,
  FavouriteApp: FavouriteAppScreen,
  Favourites: FavouritesScreen,
  FolderIcon: FolderIconScreen,
  IconSet: IconSetScreen,
  ImageConvert: ImageConvertScreen,
  LinkedApp: LinkedAppScreen,
  MenuEditor: MenuEditorScreen,
  NewFile: NewFileScreen,
  Preview: PreviewScreen,
  Privacy: PrivacyScreen,
  Resize: ResizeScreen,
  Scan: ScanScreen,
  ScriptEditor: ScriptEditorScreen,
  ScriptLog: ScriptLogScreen,
  Scripts: ScriptsScreen,
  Server: ServerScreen,
  Settings: SettingsScreen,
  SizeTemplate: SizeTemplateScreen,
  TemplateEditor: TemplateEditorScreen,
  Templates: TemplatesScreen,
  Trash: TrashScreen,
};
