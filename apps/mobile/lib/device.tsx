/** What the shell takes from native libraries. The web build needs none of them to start. */
export { LinearGradient } from 'expo-linear-gradient';
export { GestureHandlerRootView } from 'react-native-gesture-handler';
export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
export { useReducedMotion } from 'react-native-reanimated';
