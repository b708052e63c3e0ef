// A QuickFIX acceptor that validates the client's messages against a FIX 4.4 dictionary.
// It answers a MarketDataRequest with a snapshot and a mass quote, and prints the session's log.
// Usage: quickfix_acceptor SETTINGS_FILE. Each line of stdin is `test-request` or `resend-request`.
#include <iostream>
#include <string>

#include <quickfix/Application.h>
#include <quickfix/Log.h>
#include <quickfix/MessageStore.h>
#include <quickfix/Session.h>
#include <quickfix/SocketAcceptor.h>
#include <quickfix/fix44/MarketDataRequest.h>
#include <quickfix/fix44/MarketDataSnapshotFullRefresh.h>
#include <quickfix/fix44/MassQuote.h>
#include <quickfix/fix44/TestRequest.h>

void sendSnapshot(const FIX::Symbol& symbol, const FIX::SessionID& sessionId) {
  FIX44::MarketDataSnapshotFullRefresh snapshot;
  snapshot.set(symbol);
  for (char side : {FIX::MDEntryType_BID, FIX::MDEntryType_OFFER}) {
    FIX44::MarketDataSnapshotFullRefresh::NoMDEntries entry;
    entry.set(FIX::MDEntryType(side));
    entry.set(FIX::MDEntryPx(side == FIX::MDEntryType_BID ? 1.1 : 1.2));
    snapshot.addGroup(entry);
  }
  FIX::Session::sendToTarget(snapshot, sessionId);
}

void sendMassQuote(const FIX::Symbol& symbol, const FIX::SessionID& sessionId) {
  FIX44::MassQuote::NoQuoteSets::NoQuoteEntries entry;
  entry.set(FIX::QuoteEntryID("entry"));
  entry.set(symbol);
  entry.set(FIX::BidPx(1.11));
  entry.set(FIX::OfferPx(1.21));
  FIX44::MassQuote::NoQuoteSets quoteSet;
  quoteSet.set(FIX::QuoteSetID("set"));
  quoteSet.set(FIX::TotNoQuoteEntries(1));
  quoteSet.addGroup(entry);
  FIX44::MassQuote quote(FIX::QuoteID("quote"));
  quote.addGroup(quoteSet);
  FIX::Session::sendToTarget(quote, sessionId);
}

class Venue : public FIX::NullApplication {
  // QuickFIX turns UnsupportedMessageType into a BusinessMessageReject.
  void fromApp(const FIX::Message& message, const FIX::SessionID& sessionId) throw(
      FIX::FieldNotFound, FIX::IncorrectDataFormat, FIX::IncorrectTagValue,
      FIX::UnsupportedMessageType) override {
    if (message.getHeader().getField(FIX::FIELD::MsgType) != FIX::MsgType_MarketDataRequest) return;
    FIX44::MarketDataRequest::NoRelatedSym instrument;
    message.getGroup(1, instrument);
    FIX::Symbol symbol;
    instrument.get(symbol);
    if (symbol.getValue() == "UNSUPPORTED") throw FIX::UnsupportedMessageType();
    sendSnapshot(symbol, sessionId);
    sendMassQuote(symbol, sessionId);
  }
};

int main(int, char** arguments) {
  FIX::SessionSettings settings(arguments[1]);
  Venue venue;
  FIX::MemoryStoreFactory storeFactory;
  FIX::ScreenLogFactory logFactory(true, true, true);
  FIX::SocketAcceptor acceptor(venue, storeFactory, settings, logFactory);
  acceptor.start();
  std::cout << "Listening" << std::endl;

  FIX::Session* session = FIX::Session::lookupSession(*settings.getSessions().begin());
  for (std::string command; std::getline(std::cin, command);) {
    // An expected number that is too low makes the next message look like a gap.
    if (command == "resend-request") session->setNextTargetMsgSeqNum(2);
    FIX44::TestRequest request{FIX::TestReqID(command)};
    session->send(request);
  }
  acceptor.stop(true);
}
