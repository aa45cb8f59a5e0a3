const expoPreset = require("jest-expo/jest-preset");

const sharedOptions = {
  roots: ["mobile", "tests"],
  clearMocks: true,
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/mobile/src/$1",
    "^@tests/(.*)$": "<rootDir>/tests/$1",
    // The CommonJS builds of these components raise worklet errors.
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
  },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", "(?!(uuid|@gorhom|"),
  ),
};

// `*.test.js` files render nothing and run once. `*.test.jsx` files run under both phone presets.
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "logic",
      testMatch: ["**/*.test.js"],
      setupFilesAfterEnv: ["./tests/setupLogic.js"],
    },
    ...["ios", "android"].map((platform) => ({
      ...sharedOptions,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ["**/*.test.jsx"],
      resolver: "react-native-worklets/jest/resolver",
      setupFilesAfterEnv: ["./tests/setupLogic.js", "./tests/setupScreens.js"],
    })),
  ],
};
