import "@expo/metro-runtime";
import "../global.css";
import "./browserDragSupport";

import { registerRootComponent } from "expo";

import { App } from "@/App";

import { createPreviewServices } from "./createPreviewServices";

const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
