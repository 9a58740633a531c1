module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {root: ['./src'], extensions: ['.ts', '.tsx']}],
    'react-native-worklets/plugin',
  ],
};
