module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  // Bundles the SQLite migrations as strings.
  plugins: [["inline-import", { extensions: [".sql"] }]],
};
