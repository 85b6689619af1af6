import { getLocales } from "expo-localization";

export const DEVICE_LOCALE = getLocales()[0];
