import { View } from 'react-native';

/** A DOM component's host. Tests read its props and call its actions, as its page would. */
export const WebView = (props) => <View testID="dom-component" {...props} />;
