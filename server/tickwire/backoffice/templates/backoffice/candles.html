{% extends "backoffice/layout.html" %}
{% import "backoffice/candle_table.html" as candle_ui %}
{% block content %}
<form class="toolbar" role="search">
  <select name="symbol" aria-label="Symbol">
    {% for symbol in symbols %}<option {{ 'selected' if symbol == instrument.symbol }}>{{ symbol }}</option>{% endfor %}
  </select>
  <select name="frame" aria-label="Time frame">
    {% for choice in frames %}<option {{ 'selected' if choice == frame }}>{{ choice }}</option>{% endfor %}
  </select>
  <input type="date" name="date" value="{{ day }}" aria-label="Last day (UTC)">
  <button class="button">Show</button>
</form>
{% if page.items %}
  {{ candle_ui.table(page.items, instrument, build_candle_url) }}
  {{ ui.pager(page) }}
{% else %}
  {{ ui.empty_state('candle', 'No candles up to this day', 'Choose a later day, or another time frame.') }}
{% endif %}
{% endblock %}
