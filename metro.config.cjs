const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const rootPattern = __dirname.replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Native builds and tests write thousands of files that Metro would otherwise watch.
    blockList: new RegExp(
      String.raw`^${rootPattern}[/\\](android|ios|build(?![/\\]municipality))[/\\]`,
    ),
  },
});
