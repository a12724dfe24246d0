process.env.TZ = "Europe/Berlin";

/** Packages that are published as ES modules or as untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@shopify/flash-list",
  "@lucide/icons",
  "gifted-charts-core",
  "nativewind",
  "p-limit",
  "yocto-queue",
  "standard-navigation",
];

function createProject(platform) {
  const babelTransform = require(`jest-expo/${platform}/jest-preset`).transform["\\.[jt]sx?$"];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["@meantime/dev/testing/jestSetup.ts"],
    transform: {
      // As in Metro, the React Compiler runs on the app's own source only.
      "/apps/mobile/src/.*(?<!\\.test)\\.tsx?$": withBabelConfig(babelTransform, {
        supportsReactCompiler: true,
      }),
      "\\.[jt]sx?$": withBabelConfig(babelTransform),
      "\\.mjs$": withBabelConfig(babelTransform),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    moduleNameMapper: {
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      "\\.css$": "@meantime/dev/testing/emptyStylesheet.js",
    },
  };
}

/** The workspace packages outside this directory need this app's Babel configuration too. */
function withBabelConfig([transformer, options], callerOptions) {
  const caller = { ...options.caller, ...callerOptions };
  return [transformer, { ...options, caller, configFile: require.resolve("./babel.config.js") }];
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  maxWorkers: "100%",
  // Each test file loads the whole app, so a worker that is never restarted keeps growing.
  workerIdleMemoryLimit: "700MB",
  // On a cold cache, the first test of a file also compiles the modules that load lazily.
  testTimeout: 180_000,
};
