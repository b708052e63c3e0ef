{% extends "backoffice/layout.html" %}
{% block title %}{{ event.title }}{% endblock %}
{% block subtitle %}{{ event.country | country }} · description in {{ language | language }}{% endblock %}
{% block content %}
<form class="card stack" method="post" action="{{ url_for('.describe_event', event_id=event.id, language=language) }}" {{ 'data-unsaved' if form.errors }}>
  {{ ui.csrf_field() }}
  {{ ui.field(form.text, rows=3, dir='auto') }}
  <div class="actions"><button class="button primary">Save description</button><a class="button" href="{{ url_for('.correct_event', event_id=event.id) }}">Back to the event</a></div>
</form>
{% call ui.table(['Language', 'The app shows']) %}
  {% for code, text in texts.items() %}
  <tr>
    <td><a class="row-link" href="{{ url_for('.describe_event', event_id=event.id, language=code) }}">{{ code | language }}</a></td>
    <td><bdi>{{ text or 'No description' }}</bdi></td>
  </tr>
  {% endfor %}
{% endcall %}
{% endblock %}
