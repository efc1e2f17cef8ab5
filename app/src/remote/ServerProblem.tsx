import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { ErrorState } from "@/common/components/ErrorState";
import { navigate } from "@/navigation/navigate";
import { adviceFor, isConnectionError, isSettingError } from "@/remote/errors";
import { PairButtons } from "@/remote/PairButtons";

/** Leads to the server's settings, if they are what an error is about. */
export const ServerRemedy = ({ error }: { error: unknown }) => {
  const { t } = useTranslation();
  if (!isSettingError(error)) return null;
  return (
    <Button mode="outlined" onPress={() => navigate("Server")}>
      {t("remote.openSettings")}
    </Button>
  );
};

interface ServerProblemProps {
  error: unknown;
  onRetry: () => void;
}

/** Fills a screen with why a call failed, and what to do about it. */
export const ServerProblem = ({ error, onRetry }: ServerProblemProps) => {
  const { t } = useTranslation();
  if (!isConnectionError(error))
    return <ErrorState error={error} onRetry={onRetry} />;
  const isOffline = error.code === "offline";
  return (
    <EmptyState
      icon={isOffline ? "wifi-off" : "server-network-off"}
      title={error.message}
      message={adviceFor(error)}
    >
      {!isOffline && <PairButtons onPaired={onRetry} />}
      <ServerRemedy error={error} />
      <Button mode="contained" onPress={onRetry}>
        {t("common.retry")}
      </Button>
    </EmptyState>
  );
};
