{% extends "backoffice/layout.html" %}
{% block actions %}
<a class="button" href="{{ url_for('.list_events', date=day - one_day, q=request.args.get('q')) }}">Previous day</a>
<a class="button" href="{{ url_for('.list_events', date=day + one_day, q=request.args.get('q')) }}">Next day</a>
{% endblock %}
{% block content %}
<form class="toolbar" role="search">
  {{ ui.search_field('q', 'Event title') }}
  <input type="date" name="date" value="{{ day }}" aria-label="Day (UTC)">
  <button class="button">Show</button>
</form>
<h2>{{ day.strftime('%A') }}, {{ day | date }}</h2>
{% if page.items %}
  {% call ui.table(['Time (UTC)', 'Event', 'Volatility', 'Status', 'Actual', 'Forecast', 'Previous'], numeric=['Actual', 'Forecast', 'Previous']) %}
    {% for event in page.items %}
    <tr>
      <td class="secondary">{{ 'All day' if event.all_day else event.time.strftime('%H:%M') }}</td>
      <td><a class="row-link" href="{{ url_for('.correct_event', event_id=event.id) }}">{{ event.title }}</a><small>{{ event.country | country }}</small></td>
      <td>{{ impact_labels[event.impact] }}</td>
      <td>{{ ui.pill('cancelled' if event.cancelled else 'corrected' if event.source_values else 'imported') }}</td>
      <td class="numeric"><strong>{{ event.actual or '–' }}</strong></td>
      <td class="numeric">{{ event.forecast or '–' }}</td>
      <td class="numeric">{{ event.previous or '–' }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.pager(page) }}
{% else %}
  {{ ui.empty_state('calendar', 'No events found on this day', 'Choose another day, or change the search.') }}
{% endif %}
{% endblock %}
