import type { PropsWithChildren } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { ErrorState } from "@/common/components/ErrorState";
import { Screen } from "@/common/components/Screen";

const Crashed = ({ error, resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation();
  return (
    <Screen title={t("browser.appName")}>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
};

/** A screen that throws shows its error, and running jobs go on. */
export const ScreenBoundary = ({ children }: PropsWithChildren) => (
  <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
);
