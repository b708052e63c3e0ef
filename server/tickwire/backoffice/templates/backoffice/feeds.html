{% extends "backoffice/layout.html" %}
{% block content %}
{% if statuses %}
  {% call ui.table(['Feed', 'Status', 'Last success', 'Last error', 'Row errors']) %}
    {% for status in statuses %}
    <tr>
      <td><strong>{{ status.name }}</strong><small>{{ status.kind | label }}</small></td>
      <td>{{ ui.pill('failing' if status.is_failing else 'healthy' if status.last_success_at else 'pending') }}
        {% if status.is_failing %}<small>No retry before {{ status.next_attempt_at | time }}</small>{% endif %}</td>
      <td>{% if status.last_success_at %}{{ ui.age(status.last_success_at) }} ago<small>{{ status.last_success_at | time }}</small>{% else %}<span class="secondary">Never</span>{% endif %}</td>
      <td>{% if status.last_error_at %}{{ status.last_error }}<small>{{ status.last_error_at | time }}</small>{% else %}<span class="secondary">None</span>{% endif %}</td>
      <td>{% if status.skipped_row_count %}<strong>{{ status.skipped_row_count }} in the last reply</strong>{% for error in status.row_errors %}<small>{{ error }}</small>{% endfor %}{% else %}<span class="secondary">None</span>{% endif %}</td>
    </tr>
    {% endfor %}
  {% endcall %}
{% else %}
  {{ ui.empty_state('feed', 'No feed has been polled yet', 'Check that feeds are configured and that the worker is running.') }}
{% endif %}
{% endblock %}
