import { useState } from "react";
import { Button } from "@/common/components/Button";
import { backToBrowser } from "@/navigation/navigate";

interface StartButtonProps {
  label: string;
  disabled?: boolean;
  start: () => void;
}

/** Starts a tool's job once, and goes back to where its output will appear. */
export const StartButton = ({ label, disabled, start }: StartButtonProps) => {
  const [isStarted, setStarted] = useState(false);
  return (
    <Button
      mode="contained"
      disabled={disabled || isStarted}
      onPress={() => {
        setStarted(true);
        start();
        backToBrowser();
      }}
    >
      {label}
    </Button>
  );
};
