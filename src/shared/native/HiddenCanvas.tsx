import {toByteArray} from 'base64-js';
import {useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';

import {DocumentWebView} from './DocumentWebView';
import {drawingRequest} from './drawingRequests';

/** React Native has no canvas, so slips and pages are drawn in a hidden WebView, mounted on request. */
export const HiddenCanvas = () => {
  const request = useSyncExternalStore(drawingRequest.subscribe, drawingRequest.get);

  if (!request) {
    return null;
  }
  return (
    <View key={request.id} aria-hidden style={styles.hidden}>
      <DocumentWebView
        onReady={page => page.send(request.command)}
        onReport={report =>
          report.type === 'drawn'
            ? request.resolve(toByteArray(report.base64))
            : request.reject(new Error('The page could not be drawn'))
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  hidden: {position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none'},
});
