import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { Foundations } from "@/app/Foundations";
import { NeedsHttps, needsHttps } from "@/app/NeedsHttps";
import { screensByName } from "@/app/screens";
import { ScreenStack } from "@/app/ScreenStack";
import { prepare, startupTasks } from "@/app/startup";
import { attempt } from "@/common/toast/toast";
import { useAppTheme } from "@/context/useAppTheme";
import { JobTray } from "@/jobs/components/JobTray";
import { StayAwake } from "@/jobs/components/StayAwake";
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
      <ScreenStack screens={screensByName} first="Browser" />
      <JobTray />
      <StayAwake />
    </>
  );
};

export const App = () => {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    void prepare().then(() => setReady(true));
  }, []);

  if (!isReady) return null;
  return <Foundations>{needsHttps ? <NeedsHttps /> : <Shell />}</Foundations>;
};
