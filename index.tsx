import "@expo/metro-runtime";
import "./global.css";

import { registerRootComponent } from "expo";
import { ctx } from "expo-router/_ctx";
import type { ReactElement } from "react";

import { AppRoot } from "@/providers/AppRoot";
import { axiosClient } from "@/services/api/axiosClient";
import { addressSource } from "@/services/link/addressSource";

function App(): ReactElement {
  return <AppRoot client={axiosClient} addressSource={addressSource} routes={ctx} />;
}

registerRootComponent(App);
