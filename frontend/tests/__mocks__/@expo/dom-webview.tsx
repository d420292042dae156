// The native web view under Expo's DOM components, and the page in it.
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export const webViews = { made: 0, load: true };

function openPage({ injectedJavaScriptObject, onMessage }) {
  const answers = new Map();
  const page = {
    onMessage,
    props: injectedJavaScriptObject.initialProps.props,
    /** Calls one of the app's actions over the bridge. */
    call: (actionId, ...args) =>
      new Promise((resolve) => {
        const uid = answers.size;
        answers.set(uid, resolve);
        const data = { uid, actionId, args };
        const message = JSON.stringify({ type: '$$native_action', data });
        page.onMessage({ nativeEvent: { data: message } });
      }),
    reload() {},
    injectJavaScript(script) {
      const dispatchEvent = ({ detail: { type, data } }) =>
        type === '$$props'
          ? (page.props = data.props)
          : answers.get(data.uid)(data.result);
      new Function('window', 'CustomEvent', script)(
        { dispatchEvent },
        function (_, event) {
          return event;
        },
      );
    },
  };
  return page;
}

export function WebView({ ref, ...props }) {
  const [page] = useState(() => openPage(props as never));
  useImperativeHandle(ref, () =>
    Object.assign(page, { onMessage: props.onMessage }),
  );
  useEffect(() => {
    webViews.made++;
    if (webViews.load) void page.call('onReady');
  }, [page]);
  return <View testID="web-view" {...{ ...props, page }} />;
}
