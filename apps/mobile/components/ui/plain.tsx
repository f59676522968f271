export { Text as PlainText, View as PlainView } from 'react-native';
