import "@expo/metro-runtime";
import "./global.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { ctx } from "expo-router/_ctx";
import type { ReactElement } from "react";

import { initializeI18n } from "@/locales";
import { loadFonts } from "@/theme";

void initializeI18n();
void loadFonts();

function App(): ReactElement {
  return <ExpoRoot context={ctx} />;
}

registerRootComponent(App);
