// A browser has no system text size, so the preview reads one from `localStorage.fontScale`.

import { Dimensions } from "react-native";

const fontScale = Number(localStorage.getItem("fontScale") ?? 1);
const getDimensions = Dimensions.get;

Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
