/** A page cannot read another origin's address, but the stand-in checkout's only link is the return. */
import { useRef } from 'react';

export function CheckoutView({ url, onReturn }) {
  const loadCount = useRef(0);

  function handleLoad() {
    loadCount.current += 1;
    if (loadCount.current > 1) onReturn();
  }

  return <iframe title="Checkout" src={url} onLoad={handleLoad} style={{ flex: 1, border: 0 }} />;
}
