import { useTranslation } from "react-i18next";
import type { AnimatedRef } from "react-native-reanimated";
import type Animated from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { Section } from "@/common/components/Section";
import { attempt } from "@/common/toast/toast";
import { ItemRow } from "@/features/MenuEditor/components/ItemRow";
import { reorder } from "@/features/MenuEditor/services/menuEdits";
import type { MenuEntry, MenuSection } from "@/menu/menu";

interface SortableSectionProps {
  section: MenuSection;
  entries: MenuEntry[];
  scroller: AnimatedRef<Animated.ScrollView>;
}

const keyOf = ({ action }: MenuEntry) => action.key;

export const SortableSection = ({
  section,
  entries,
  scroller,
}: SortableSectionProps) => {
  const { t } = useTranslation();
  return (
    <Section title={t(`menu.sections.${section}`)}>
      <Sortable.Grid
        data={entries}
        keyExtractor={keyOf}
        renderItem={({ item }) => <ItemRow entry={item} section={entries} />}
        customHandle
        dragActivationDelay={0}
        // A handle is only for dragging, however fast the finger sets off.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        overDrag="none"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scroller}
        onDragEnd={({ data, fromIndex, toIndex }) =>
          fromIndex !== toIndex && attempt(() => reorder(data))
        }
      />
    </Section>
  );
};
