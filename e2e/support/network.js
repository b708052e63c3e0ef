/** Observes and alters the app's traffic. Call the socket's functions before the page loads. */
const SOCKET_URL_PATTERN = /\/socket\.io\//;
const PRICE_EVENT_PATTERN = /^42\["(quote|candle)"/;

/** Passes the first `method` request for the API's `path` to `handleRoute`, and no other. */
function interceptRequest(page, method, path, handleRoute) {
  let isHandled = false;
  return page.route(`**/api${path}`, (route) => {
    if (isHandled || route.request().method() !== method) return route.fallback();
    isHandled = true;
    return handleRoute(route);
  });
}

/** The server handles the next such request, but the app receives no reply. */
function loseReply(page, method, path) {
  return interceptRequest(page, method, path, async (route) => {
    await route.fetch();
    await route.abort();
  });
}

/** Resolves when the app joins `room`. It receives none of the room's earlier events. */
function waitForRoom(page, room) {
  return new Promise((resolve) => {
    page.on('websocket', (socket) =>
      socket.on('framesent', ({ payload }) => payload.includes(`"${room}"`) && resolve()),
    );
  });
}

/** Drops every price event after the first quote, so that only the test changes a chart. */
function freezePrices(page) {
  return page.routeWebSocket(SOCKET_URL_PATTERN, (socket) => {
    let hasQuote = false;
    socket.connectToServer().onMessage((message) => {
      const priceEventName = PRICE_EVENT_PATTERN.exec(message)?.[1];
      if (!priceEventName || !hasQuote) socket.send(message);
      hasQuote ||= priceEventName === 'quote';
    });
  });
}

module.exports = { freezePrices, interceptRequest, loseReply, waitForRoom };
