// BottomSheetTextInput throws on the web when it loses focus.
export { TextInput as SheetInput } from 'react-native';
