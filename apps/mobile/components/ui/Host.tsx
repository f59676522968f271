/** The view and the text that the building blocks are made of. */
export { Text as HostText, View as Box } from 'react-native';
