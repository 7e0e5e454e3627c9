module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper's imports, so that unused components stay out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, where import() would need a Node flag.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
