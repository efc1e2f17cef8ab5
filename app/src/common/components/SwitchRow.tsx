import { Row, type RowProps } from "@/common/components/Row";
import { SwitchTrack } from "@/common/components/SwitchTrack";

interface SwitchRowProps extends Pick<
  RowProps,
  "title" | "description" | "icon" | "disabled"
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export const SwitchRow = ({ value, onChange, ...row }: SwitchRowProps) => (
  <Row
    {...row}
    role="switch"
    aria-checked={value}
    accessory={<SwitchTrack isOn={value} />}
    onPress={() => onChange(!value)}
  />
);
