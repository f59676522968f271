// Paper's Babel plugin has no short cut to these two, so taking them from the index loads all of Paper.
declare module 'react-native-paper/lib/module/styles/themes' {
  export { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
}
