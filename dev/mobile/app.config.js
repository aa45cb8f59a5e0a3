const releaseConfig = require("../../mobile/app.config");

module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, "web"],
  icon: "../../mobile/assets/icon.png",
};
