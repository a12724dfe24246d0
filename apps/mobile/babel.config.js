module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  // Jest runs CommonJS, where Node rejects import(); Metro handles it in the app.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
