module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites imports of Paper's index to imports of its modules.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
