const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Paper pulls in a second icon font of over 1 MB, which no screen uses.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.replace(/vector-icons\/MaterialCommunityIcons$/, 'vector-icons/MaterialIcons'),
    platform,
  )

module.exports = config
