import type * as Phone from './google-map';

/** react-native-maps has no browser version. */
export const googleStatus: typeof Phone.googleStatus = () => 'unsupported';

export const GoogleMap = () => null;
