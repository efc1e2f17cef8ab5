import "@/app/preloadFonts";
import "@/app/polyfills";
import { registerRootComponent } from "expo";
import { App } from "@/app/App";

registerRootComponent(App);
