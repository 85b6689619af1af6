import "./global.css";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { createPhoneServices } from "@/shared/device/createPhoneServices";

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
