import "@expo/metro-runtime";
import "../global.css";
import "./preview.css";
import "./browserDragSupport";
import "./browserFontScale";

import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";

import { App } from "@/App";

import { createPreviewServices } from "./createPreviewServices";

// The Google sign-in popup loads this page only to pass its result to the window that opened it.
if (maybeCompleteAuthSession().type !== "success" || window.opener === null) {
  const services = createPreviewServices();
  registerRootComponent(() => <App services={services} />);
}
