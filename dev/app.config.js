const { version } = require("../package.json");

module.exports = {
  name: "Interline",
  slug: "interline-preview",
  version,
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { favicon: "../assets/icons/classic/preview.png" },
};
