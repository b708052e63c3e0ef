{% import "backoffice/components.html" as ui %}

{% macro price(value, instrument) %}{{ '%.*f' % (instrument.digits, value) }}{% endmacro %}

{#- Marks the candles that hold the high and the low of `parent`. -#}
{% macro table(candles, instrument, build_candle_url, parent=none) %}
{% set price_headings = ['Open', 'High', 'Low', 'Close', 'Range'] %}
{% call ui.table(['Start'] + price_headings, numeric=price_headings) %}
  {% for candle in candles %}
  <tr>
    <td class="nowrap">
      <a class="row-link" href="{{ build_candle_url(candle) }}">{{ candle.t | time }}</a>
      {% if parent and candle.h == parent.h %}{{ ui.pill('high') }}{% endif %}
      {% if parent and candle.l == parent.l %}{{ ui.pill('low') }}{% endif %}
    </td>
    {% for name in 'ohlc' %}<td class="numeric">{{ price(candle[name], instrument) }}</td>{% endfor %}
    <td class="numeric"><strong>{{ '%.2f' % ((candle.h / candle.l - 1) * 100) }}%</strong></td>
  </tr>
  {% endfor %}
{% endcall %}
{% endmacro %}
