const { getDefaultConfig } = require("expo/metro-config")

const phoneConfig = require("../metro.config")

/** Returns the config of a nested Expo project, which transforms the app's source as a phone build does. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [phoneConfig.projectRoot]
  config.transformer.getTransformOptions =
    phoneConfig.transformer.getTransformOptions
  return config
}
