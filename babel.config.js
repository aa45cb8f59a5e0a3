// Only Jest reads this file. Metro applies the same preset and profile by itself.
const presetOptions = { unstable_transformProfile: "hermes-stable" };

module.exports = {
  presets: [["babel-preset-expo", presetOptions]],
  overrides: [
    {
      // A library's index then loads only the modules that a test uses.
      test: /node_modules/,
      presets: [["babel-preset-expo", { ...presetOptions, lazyImports: () => true }]],
    },
  ],
};
