import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createApp } from "@/shell/createApp";
import { previewServices } from "./services";
import { browser, returnToApp } from "./services/browser";
import { Workbench } from "./workbench/Workbench";

const WIDEST_PHONE_PX = 600;

if (location.href.startsWith(browser.returnUrl)) returnToApp();
else if (innerWidth > WIDEST_PHONE_PX) registerRootComponent(Workbench);
else registerRootComponent(createApp(previewServices));
