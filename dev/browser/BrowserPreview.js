/** Makes the browser lay the app out as a phone does. */
import { LocaleProvider } from 'expo-router';
import { useLayoutEffect } from 'react';
import { TextInput, View } from 'react-native';

import { Routes } from '../../src/Routes';
import { browserServices } from './browserServices';
import { buildTextScaleCss } from './textScale';

const PREVIEW_CSS = `
  input:focus, textarea:focus { outline: none; }
  * { scrollbar-width: none; }
  /* html2canvas finds the text baseline with an inline image, which Tailwind makes a block. */
  body > div > img { display: inline; }
  div:has(> input[role='switch']) { width: 46px !important; height: 28px !important; }
  div:has(> input[role='switch']) > div:nth-child(1) { height: 100% !important; border-radius: 14px !important; }
  div:has(> input[role='switch']) > div:nth-child(2) {
    width: 24px !important; height: 24px !important; margin: auto 0 !important; left: auto !important; right: auto !important;
    inset-inline-start: 2px !important; background: white !important; box-shadow: none !important;
  }
  div:has(> input[role='switch']:checked) > div:nth-child(2) { inset-inline-start: 20px !important; }
  [dir='rtl'] .text-left { text-align: right; }
  [dir='rtl'] .text-right { text-align: left; }
`;

/** A browser scrolls to a focused input, even inside a sheet that is still sliding in. */
function focusWithoutScrolling() {
  HTMLElement.prototype.focus.call(this, { preventScroll: true });
}

export function BrowserPreview() {
  const direction = browserServices.layoutDirection.isRightToLeft() ? 'rtl' : 'ltr';

  useLayoutEffect(() => {
    document.documentElement.dir = direction;
    HTMLInputElement.prototype.focus = focusWithoutScrolling;
    // The bottom sheet's input calls this, which react-native-web has only under its old name.
    TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  }, [direction]);

  return (
    <View dir={direction} style={{ flex: 1 }}>
      <style>{PREVIEW_CSS + buildTextScaleCss()}</style>
      <LocaleProvider direction={direction}>
        <Routes />
      </LocaleProvider>
    </View>
  );
}
