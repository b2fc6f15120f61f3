const UNTRANSPILED_PACKAGE_PREFIXES = [
  "@expo",
  "@react-native",
  "expo",
  "nativewind",
  "react-native",
  "standard-navigation",
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/native"],
    testMatch,
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/native/support/setup.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // The package's react-native export is an .mjs file, which the preset does not transform.
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
  };
}

module.exports = {
  projects: [
    createProject("android", ["**/*.test.ts?(x)"]),
    // The other files test logic that is the same on both platforms.
    createProject("ios", ["**/{routes,ui,addressSource}.test.ts?(x)"]),
  ],
  // The default leaves one core idle, which on two cores transforms the platforms in sequence.
  maxWorkers: 2,
  testTimeout: 60_000,
};
