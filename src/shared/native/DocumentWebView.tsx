import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {WebViewMessageEvent} from 'react-native-webview';

import {colors} from '../theme/colors';
import type {PageCommand, PageReport} from './documentPage/messages';
import html from './documentPage/page.html';

export type DocumentPage = {send: (command: PageCommand) => void};

type DocumentWebViewProps = {
  onReady: (page: DocumentPage) => void;
  onReport?: (report: PageReport) => void;
};

/** The bundled page that draws documents. It cannot access the network or the phone's files. */
export const DocumentWebView = ({onReady, onReport}: DocumentWebViewProps) => {
  const webView = useRef<WebView>(null);

  const handleMessage = ({nativeEvent}: WebViewMessageEvent) => {
    const report: PageReport = JSON.parse(nativeEvent.data);
    if (report.type === 'ready') {
      onReady({
        send: command =>
          webView.current?.injectJavaScript(`runCommand(${JSON.stringify(command)}); true;`),
      });
    } else {
      onReport?.(report);
    }
  };

  const handleFailure = () => onReport?.({type: 'status', status: 'unreadable'});

  return (
    <WebView
      ref={webView}
      source={{html}}
      // An address outside this list would open in the phone's browser instead of being refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({url}) => url === 'about:blank'}
      onMessage={handleMessage}
      onError={handleFailure}
      onRenderProcessGone={handleFailure}
      onContentProcessDidTerminate={handleFailure}
      style={styles.page}
    />
  );
};

const styles = StyleSheet.create({
  page: {backgroundColor: colors.clear},
});
