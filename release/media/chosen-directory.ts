import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory } from "expo-file-system";
import { Platform } from "react-native";
import type { MediaStoreProvider } from "@/lib/media/media-store";
import { createDirectoryMediaStore } from "./directory-media-store";

const DIRECTORY_URI_KEY = "media/directory-uri";

/** iOS grants access only until the app exits. Android keeps the grant, so its URI is stored. */
let pickedDirectory: Directory | null = null;

async function openDirectory(): Promise<Directory> {
  if (pickedDirectory) return pickedDirectory;
  const uri = await AsyncStorage.getItem(DIRECTORY_URI_KEY);
  if (!uri) throw new Error("No directory is granted; call requestAccess first");
  return new Directory(uri);
}

const store = createDirectoryMediaStore(openDirectory);

export const releaseMediaStores: readonly MediaStoreProvider[] = [
  {
    id: "chosen-directory",
    store,
    hasAccess: () =>
      store.list().then(
        () => true,
        () => false,
      ),
    requestAccess: async () => {
      // The picker rejects when the user cancels.
      const directory = await Directory.pickDirectoryAsync().catch(() => null);
      if (!directory) return false;
      pickedDirectory = directory;
      if (Platform.OS === "android") await AsyncStorage.setItem(DIRECTORY_URI_KEY, directory.uri);
      return true;
    },
  },
];
