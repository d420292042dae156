const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro's cache is shared by the whole machine, yet holds this folder's path and the inlined settings.
config.cacheVersion = JSON.stringify([
  __dirname,
  Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  ),
]);

config.transformer.babelTransformerPath =
  require.resolve('./metro/transformer');

// A release has no development server to guess the API's address from.
config.resolver.resolveRequest = (context, name, platform) => {
  if (
    name.endsWith('/api-address') &&
    !context.dev &&
    platform !== 'web' &&
    !process.env.EXPO_PUBLIC_API_URL
  )
    throw new Error('Set EXPO_PUBLIC_API_URL when building a release');
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
