export { TextInput as BareInput } from 'react-native';
