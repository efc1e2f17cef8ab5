import { Icon } from "@/common/components/Icon";
import { useAppTheme } from "@/context/useAppTheme";

export const CheckMark = ({ isChecked }: { isChecked: boolean }) => {
  const { colors } = useAppTheme();
  return (
    <Icon
      name={isChecked ? "check-circle" : "circle-outline"}
      color={isChecked ? colors.primary : colors.outline}
    />
  );
};
