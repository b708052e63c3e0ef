{% extends "backoffice/layout.html" %}
{% block actions %}<a class="button primary" href="{{ url_for('.create_seminar') }}">{{ ui.icon('plus') }}New seminar</a>{% endblock %}
{% block content %}
{% if page.items %}
  {% call ui.table(['Seminar', 'Starts', 'Status', 'Seats taken'], numeric=['Seats taken']) %}
    {% for seminar in page.items %}
    <tr>
      <td>
        <a class="row-link" href="{{ url_for('.edit_seminar', seminar_id=seminar.id) }}"><bdi>{{ seminar.title }}</bdi></a>
        <small><bdi>{{ seminar.city or 'Online' }}</bdi> · {{ seminar.language | language }}</small>
      </td>
      <td class="nowrap">{{ seminar.starts_at | time(seminar.time_zone) }}</td>
      <td>{{ ui.pill(get_status(seminar)) }}</td>
      <td class="numeric">{{ seminar.taken }} of {{ seminar.seats }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.pager(page) }}
{% else %}
  {{ ui.empty_state('seminar', 'No seminars yet', 'Create one, and clients can register at once.') }}
{% endif %}
{% endblock %}
