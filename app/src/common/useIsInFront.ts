import { useIsFocused } from "@react-navigation/native";
import { useHasDialog } from "@/common/dialogs/showDialog";
import { useSheet } from "@/common/sheet/sheetStore";

/** False while another screen, a sheet or a dialog covers this screen. */
export const useIsInFront = () => {
  const isFocused = useIsFocused();
  const hasSheet = useSheet(({ isOpen }) => isOpen);
  const hasDialog = useHasDialog();
  return isFocused && !hasSheet && !hasDialog;
};
