import "@expo/metro-runtime";
import "../global.css";

import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppRoot } from "@/providers/AppRoot";

import { createStandIn } from "./stand-in/client";
import { SwitchBar } from "./stand-in/SwitchBar";

const routes = require.context("../app", true, /\.tsx$/);
const { client, addressSource, switches } = createStandIn();

/** The app on the in-memory stand-in. Sign in with an account of demo/logins.ts. */
function StandInApp(): ReactElement {
  return (
    <View className="flex-1">
      <View className="flex-1">
        <AppRoot client={client} addressSource={addressSource} routes={routes} />
      </View>
      <SwitchBar switches={switches} />
    </View>
  );
}

registerRootComponent(StandInApp);
