module.exports = {
  dependencies: {
    // Only iOS draws a blur. See src/platform/views/BlurView.jsx.
    '@react-native-community/blur': {platforms: {android: null}},
  },
};
