import { Platform } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { WebView } from 'react-native-webview';

/** iOS applies this list to frames too, and 3-D Secure pages use inline ones. */
const ALLOWED_ORIGINS = ['http://*', 'https://*', 'about:*', 'data:*', 'blob:*'];

/** The payment provider's page. It calls `onReturn` instead of loading `returnUrl`. */
export function CheckoutView({ url, returnUrl, renderLoading, renderError, onReturn }) {
  function handleNavigation(request) {
    const isReturning = request.url.startsWith(returnUrl);
    if (isReturning) onReturn();
    return !isReturning;
  }

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={{ flex: 1 }}
    >
      <WebView
        originWhitelist={ALLOWED_ORIGINS}
        source={{ uri: url }}
        incognito
        startInLoadingState
        renderLoading={renderLoading}
        renderError={renderError}
        onShouldStartLoadWithRequest={handleNavigation}
        // Android does not ask before following the redirect of a form's POST.
        onNavigationStateChange={handleNavigation}
      />
    </KeyboardAvoidingView>
  );
}
