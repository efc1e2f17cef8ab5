import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colorKit } from "reanimated-color-picker";
import { IconButton } from "@/common/components/IconButton";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { copyText } from "@/common/copyText";
import { attempt } from "@/common/toast/toast";
import { useToastClearance } from "@/common/toast/useToastClearance";

export type Colour = Record<"r" | "g" | "b" | "a", number>;

/** A colour in each notation, with a button that copies it. */
export const ColourValues = ({ colour }: { colour: Colour }) => {
  const { t } = useTranslation();
  const liftToasts = useToastClearance(true);
  const notations = {
    HEX: colorKit.HEX(colour).toUpperCase(),
    RGB: colorKit.RGB(colour).string(),
    HSL: colorKit.HSL(colour).string(),
  };

  return (
    <View onLayout={liftToasts}>
      <Section>
        {Object.entries(notations).map(([name, text]) => (
          <Row
            key={name}
            title={text}
            actions={
              <IconButton
                icon="content-copy"
                label={t("images.colour.copy", { name })}
                onPress={() => attempt(() => copyText(text))}
              />
            }
          />
        ))}
      </Section>
    </View>
  );
};
