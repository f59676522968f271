import { View, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { TouchPadProps } from './touchPadProps';

const ANY_DISTANCE = 10_000;

/**
 * Follows one finger from down to up, whatever other fingers do. Pressable cannot: there is one
 * responder at a time, and Android reports every finger to the view that the first one touched.
 */
export function TouchPad(props: TouchPadProps) {
  const { label, hint, disabled, testID, onDown, onUp, onActivate, children } = props;
  const gesture = Gesture.LongPress()
    .minDuration(0)
    .maxDistance(ANY_DISTANCE)
    .shouldCancelWhenOutside(false)
    .enabled(!disabled)
    .withTestId(testID)
    .runOnJS(true)
    .onStart(onDown)
    .onFinalize(onUp);
  const activate = () => !disabled && onActivate();
  // TalkBack and keyboards send a click, as Pressable relies on. View's types leave the prop out.
  const androidActivation = {
    onClick: ({ nativeEvent }: GestureResponderEvent) => 'pointerType' in nativeEvent || activate(),
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        focusable
        collapsable={false}
        role="button"
        testID={testID}
        aria-label={label}
        aria-disabled={disabled}
        accessibilityHint={hint}
        onAccessibilityTap={activate}
        {...androidActivation}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
