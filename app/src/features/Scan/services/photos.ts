import { launchImageLibraryAsync } from "expo-image-picker";
import { urisOf } from "@/files/camera";

export const choosePhotos = async () =>
  urisOf(
    await launchImageLibraryAsync({
      allowsMultipleSelection: true,
      orderedSelection: true,
      quality: 1,
    }),
  );
