import { View } from "react-native";
import { Switch } from "react-native-paper";

/** Paper's switch as a picture. Its parent is the control, and so can be thumb-sized. */
export const SwitchTrack = ({ isOn }: { isOn: boolean }) => (
  <View aria-hidden inert pointerEvents="none">
    <Switch value={isOn} />
  </View>
);
