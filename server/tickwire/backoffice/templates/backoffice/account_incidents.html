{% extends "backoffice/layout.html" %}
{% block content %}
{% if page.items %}
  {% call ui.table(['Client', 'Case', 'Account', 'Waiting'], numeric=['Waiting']) %}
    {% for incident in page.items %}
    <tr>
      <td>{{ ui.client_name(incident.user, profiles.get(incident.user.id), url_for('.show_case', case_id=incident.id)) }}</td>
      <td>{{ ui.pill(incident.kind) }}<small><bdi>{{ incident.detail }}</bdi></small></td>
      <td>{{ incident.account.login or '–' }}<small>{{ incident.account.platform }}</small></td>
      <td class="numeric">{{ ui.age(incident.created_at) }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.pager(page) }}
{% else %}
  {{ ui.empty_state('check', 'This queue is clear', 'Refused calls and differences from the trading platform appear here.') }}
{% endif %}
{% endblock %}
