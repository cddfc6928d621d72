/** The view and the text that the other components are made of. A browser has lighter ones. */
export { View as Box, Text as Words } from 'react-native';
