import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { PreviewRoot } from "./preview/PreviewRoot";
import { needsPhoneFrame, showPhoneFrame } from "./preview/phoneFrame";

if (needsPhoneFrame()) showPhoneFrame();
else registerRootComponent(PreviewRoot);
