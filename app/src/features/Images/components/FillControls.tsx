import type { Fill } from "@right-click/workbench/tasks/fillBackground";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Choices } from "@/common/components/Choices";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { attempt } from "@/common/toast/toast";
import { ColourField } from "@/features/Images/components/ColourField";
import { SliderField } from "@/features/Images/components/SliderField";
import { kindOf } from "@/files/fileKinds";
import { nameOf } from "@/files/paths";
import { pickFiles } from "@/picking/pick";

type FillType = Fill<string>["type"];

interface FillControlsProps {
  fill: Fill<string>;
  /** Where the search for a background image begins. */
  folder: string;
  onChange: (fill: Fill<string>) => void;
}

const TYPES: FillType[] = ["none", "solid", "gradient", "image"];

const FIRST_FILLS: Partial<Record<FillType, Fill<string>>> = {
  none: { type: "none" },
  solid: { type: "solid", colour: "#ffffff" },
  gradient: { type: "gradient", from: "#7c3aed", to: "#38bdf8", angle: 135 },
};

export const FillControls = ({ fill, folder, onChange }: FillControlsProps) => {
  const { t } = useTranslation();
  const lastOfType = useRef(FIRST_FILLS);

  const pickImage = async () => {
    const [picked] = await pickFiles({
      startIn: folder,
      accepts: (file) => kindOf(file) === "image",
    });
    if (picked) onChange({ type: "image", image: picked.path });
  };

  const switchTo = (type: FillType) => {
    lastOfType.current = { ...lastOfType.current, [fill.type]: fill };
    const last = lastOfType.current[type];
    if (last) onChange(last);
    else attempt(pickImage);
  };

  return (
    <>
      <Choices
        label={t("images.background.fill")}
        options={TYPES.map((value) => ({
          value,
          label: t(`images.background.types.${value}`),
        }))}
        value={fill.type}
        onChange={switchTo}
      />
      {fill.type === "solid" && (
        <ColourField
          label={t("images.background.colour")}
          value={fill.colour}
          onChange={(colour) => onChange({ ...fill, colour })}
        />
      )}
      {fill.type === "gradient" && (
        <>
          {(["from", "to"] as const).map((end) => (
            <ColourField
              key={end}
              label={t(`images.background.${end}`)}
              value={fill[end]}
              onChange={(colour) => onChange({ ...fill, [end]: colour })}
            />
          ))}
          <SliderField
            label={t("images.background.angle")}
            min={0}
            max={360}
            value={fill.angle}
            onChange={(angle) => onChange({ ...fill, angle })}
          />
        </>
      )}
      {fill.type === "image" && (
        <Section>
          <Row
            icon="image-outline"
            title={nameOf(fill.image)}
            description={t("images.background.change")}
            onPress={() => attempt(pickImage)}
          />
        </Section>
      )}
    </>
  );
};
