import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { PasteBar } from "@/commands/components/PasteBar";
import { useLayout } from "@/context/breakpoints";
import { BrowserBar } from "@/features/Browser/components/BrowserBar";
import { DropZone } from "@/features/Browser/components/DropZone";
import { FolderView } from "@/features/Browser/components/FolderView";
import { GrantCard } from "@/features/Browser/components/GrantCard";
import { Notices } from "@/features/Browser/components/Notices";
import { PathBar } from "@/features/Browser/components/PathBar";
import { SelectionBar } from "@/features/Browser/components/SelectionBar";
import { Sidebar } from "@/features/Browser/components/Sidebar";
import { UpdateNotice } from "@/features/Browser/components/UpdateNotice";
import { useListing } from "@/features/Browser/hooks/useListing";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";
import { WORKSPACE } from "@/files/paths";
import { useSource } from "@/files/sources";
import { useBackHandler } from "@/hooks/useBackHandler";
import { useOnForeground } from "@/hooks/useOnForeground";
import { canStepBack, stepBack, useBrowser } from "@/navigation/browserStore";

export const BrowserScreen = () => {
  const styles = useBrowserStyles();
  const { isWide } = useLayout();
  const listing = useListing();
  const { folder, shown, refresh } = listing;
  const source = useSource(folder);
  const isGranted = source?.access === "granted";
  const isSelecting = useBrowser(({ selected }) => selected !== null);
  const hasWayBack = useBrowser(canStepBack);
  useBackHandler(useIsFocused() && hasWayBack, stepBack);

  // Other apps may have changed the folder meanwhile.
  useOnForeground(refresh);

  const isFirstScreen =
    folder === WORKSPACE &&
    !listing.query &&
    shown.length + listing.hiddenCount === 0;

  return (
    <View style={styles.screen}>
      {isWide && <Sidebar />}
      <SafeAreaView
        role="main"
        edges={isWide ? ["top", "bottom", "right"] : undefined}
        style={styles.main}
      >
        <BrowserBar folder={folder} shown={shown} isGranted={isGranted} />
        {isGranted && (
          <PathBar
            folder={folder}
            refresh={refresh}
            hasViewOptions={!isFirstScreen}
          />
        )}
        <UpdateNotice />
        <Notices />
        {source && !isGranted ? (
          <GrantCard source={source} />
        ) : (
          <FolderView listing={listing} />
        )}

        {isGranted && <PasteBar folder={folder} />}
        {isSelecting && <SelectionBar shown={shown} />}
        <DropZone folder={folder} isGranted={isGranted} />
      </SafeAreaView>
    </View>
  );
};
