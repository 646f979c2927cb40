import AsyncStorage from "@react-native-async-storage/async-storage";
// @ts-expect-error firebase/auth exports it for React Native, but its typings describe the browser.
import { getReactNativePersistence, type Persistence } from "firebase/auth";

/** Keeps the anonymous uid, so that a restarted host still owns its room. */
export const authPersistence: Persistence = getReactNativePersistence(AsyncStorage);
