import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { expoServices } from "@/expo-services";
import { createApp } from "@/shell/createApp";

registerRootComponent(createApp(expoServices));
