import { WebView } from 'react-native-webview';

/** The payment provider's page. It calls `onReturn` instead of loading `returnUrl`. */
export function CheckoutView({ url, returnUrl, renderLoading, renderError, onReturn }) {
  function handleNavigation(request) {
    const isReturning = request.url.startsWith(returnUrl);
    if (isReturning) onReturn();
    return !isReturning;
  }

  return (
    <WebView
      source={{ uri: url }}
      incognito
      startInLoadingState
      renderLoading={renderLoading}
      renderError={renderError}
      onShouldStartLoadWithRequest={handleNavigation}
      // Android does not ask before following the redirect of a form's POST.
      onNavigationStateChange={handleNavigation}
    />
  );
}
