declare module '*.css';

declare module 'react-native-web' {
  export interface WebElement {
    type: string;
    props: { className?: string };
  }
  /** A DOM element, from React Native's styles and accessibility props. */
  export function unstable_createElement(tag: string, props: object): WebElement;
}
