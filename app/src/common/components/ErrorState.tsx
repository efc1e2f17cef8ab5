import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { messageOf } from "@/i18n/messageOf";

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => void;
}

export const ErrorState = ({ error, onRetry }: ErrorStateProps) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t("common.failed")}
      message={messageOf(error)}
    >
      {onRetry && (
        <Button mode="contained" onPress={onRetry}>
          {t("common.retry")}
        </Button>
      )}
    </EmptyState>
  );
};
