import { View } from "react-native";
import { makeStyles } from "@/hooks/makeStyles";

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: 46,
    height: 28,
    padding: 4,
    justifyContent: "center",
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  trackOn: {
    padding: 2,
    alignItems: "flex-end",
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 14,
    height: 14,
    borderRadius: 10,
    backgroundColor: colors.outline,
  },
  thumbOn: { width: 20, height: 20, backgroundColor: colors.onPrimary },
}));

/** The picture of a switch. Its parent is the control, and so can be thumb-sized. */
export const SwitchTrack = ({ isOn }: { isOn: boolean }) => {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
};
