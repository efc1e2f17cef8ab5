import { Button } from "@/common/components/Button";
import { backToBrowser } from "@/navigation/navigate";

interface StartButtonProps {
  label: string;
  disabled?: boolean;
  start: () => void;
}

/** Starts a tool's job, and goes back to where its output will appear. */
export const StartButton = ({ label, disabled, start }: StartButtonProps) => (
  <Button
    mode="contained"
    disabled={disabled}
    onPress={() => {
      start();
      backToBrowser();
    }}
  >
    {label}
  </Button>
);
