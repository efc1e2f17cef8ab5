import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { AppNavigator } from "@/app/AppNavigator";
import { NeedsHttps, needsHttps } from "@/app/NeedsHttps";
import { screens } from "@/app/screens";
import { prepare, startupTasks } from "@/app/startup";
import { attempt } from "@/common/toast/toast";
import { AppProviders } from "@/context/AppProviders";
import { useAppTheme } from "@/context/ThemeContext";
import { JobTray } from "@/jobs/components/JobTray";
import { WorkbenchHost } from "@/workbench/host/platform";

void preventAutoHideAsync();

const Shell = () => {
  const { dark } = useAppTheme();

  useEffect(() => {
    hide();
    startupTasks.forEach(attempt);
  }, []);

  return (
    <>
      <StatusBar style={dark ? "light" : "dark"} />
      <WorkbenchHost />
      <AppNavigator screens={screens} first="Browser" />
      <JobTray />
    </>
  );
};

export const App = () => {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    void prepare().then(() => setReady(true));
  }, []);

  if (!isReady) return null;
  return <AppProviders>{needsHttps ? <NeedsHttps /> : <Shell />}</AppProviders>;
};
