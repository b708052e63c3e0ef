{% extends "backoffice/layout.html" %}
{% import "backoffice/candle_table.html" as candle_ui %}
{% block title %}{{ candle.symbol }} {{ candle.frame }}{% endblock %}
{% block subtitle %}Starts {{ candle.t | time }}{% endblock %}
{% block content %}
{{ ui.form_errors(form) }}
{% if parts %}
<h2>Its {{ parts[0].frame }} candles</h2>
<p class="secondary">Open the one that holds the wrong price. Correcting it corrects this candle too.</p>
{{ candle_ui.table(parts, instrument, build_candle_url, parent=candle) }}
{% endif %}
<form class="card stack" method="post" {{ 'data-unsaved' if form.errors }}>
  {{ ui.csrf_field() }}
  {% for name, price in form.initial_prices.items() %}<input type="hidden" name="initial_{{ name }}" value="{{ price }}">{% endfor %}
  <div><h2>Correct this candle</h2><small>A price that you leave empty stays as it is. Alerts that have fired stay fired.</small></div>
  <div class="field-row">
    {% for name in 'ohlc' %}{{ ui.field(form[name], inputmode='decimal', autocomplete='off', placeholder=candle_ui.price(candle[name], instrument)) }}{% endfor %}
  </div>
  {{ ui.field(form.reason) }}
  <div class="actions"><button class="button primary">Save correction</button></div>
</form>
{% endblock %}
