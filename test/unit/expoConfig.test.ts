import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { beforeAll, describe, expect, it } from "vitest";

import { colors, fontFamilies } from "@/theme/tokens";

describe("Expo configuration after its plugins have run", () => {
  let config;
  let manifest;
  let infoPlist;

  function getPluginOptions(pluginName) {
    return config.plugins.find(([name]) => name === pluginName)[1];
  }

  beforeAll(() => {
    const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
      encoding: "utf8",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    });
    config = JSON.parse(output);
    manifest = config._internal.modResults.android.manifest.manifest;
    infoPlist = config.ios.infoPlist;
  });

  it("uses one application id on both platforms", () => {
    expect(config.android.package).toBe("app.fournil.shop");
    expect(config.ios.bundleIdentifier).toBe("app.fournil.shop");
  });

  it("references image files that exist", () => {
    const imagePaths = [
      config.icon,
      config.android.adaptiveIcon.foregroundImage,
      config.web.favicon,
      getPluginOptions("expo-splash-screen").image,
    ];
    expect(imagePaths.filter((path) => !existsSync(path))).toEqual([]);
  });

  it("uses the accent colour behind the icon and the splash image", () => {
    expect(config.android.adaptiveIcon.backgroundColor).toBe(colors.accent);
    expect(getPluginOptions("expo-splash-screen").backgroundColor).toBe(colors.accent);
  });

  it("registers the theme's font families on Android", () => {
    const { fonts } = getPluginOptions("expo-font").android;
    expect(fonts.map((font) => font.fontFamily)).toEqual(Object.values(fontFamilies));
  });

  it("allows plain HTTP on Android", () => {
    expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBe("true");
  });

  it("allows local networking on iOS", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
    expect(infoPlist.NSLocalNetworkUsageDescription).toContain("server");
  });

  it("requests only network permissions on Android", () => {
    const permissions = manifest["uses-permission"]
      .filter((permission) => permission.$["tools:node"] !== "remove")
      .map((permission) => permission.$["android:name"]);
    expect(permissions).toEqual(["android.permission.INTERNET"]);
  });

  it("requests only the local network permission on iOS", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
    expect(usageKeys).toEqual(["NSLocalNetworkUsageDescription"]);
  });

  it("disables Android's cloud backup", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  it("disables the update service", () => {
    expect(config.updates).toEqual({ enabled: false });
  });
});
