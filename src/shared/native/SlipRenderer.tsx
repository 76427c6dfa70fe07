import {toByteArray} from 'base64-js';
import {useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';

import {DocumentWebView} from './DocumentWebView';
import {slipRequest} from './slipRequests';

/** React Native has no canvas, so a token slip is drawn in a hidden WebView, mounted on request. */
export const SlipRenderer = () => {
  const request = useSyncExternalStore(slipRequest.subscribe, slipRequest.get);

  if (!request) {
    return null;
  }
  return (
    <View key={request.id} aria-hidden style={styles.hidden}>
      <DocumentWebView
        onReady={page => page.send({type: 'drawSlip', slip: request.slip})}
        onReport={report =>
          report.type === 'slip'
            ? request.resolve(toByteArray(report.base64))
            : request.reject(new Error('The slip could not be drawn'))
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  hidden: {position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none'},
});
