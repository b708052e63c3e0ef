{% extends "backoffice/layout.html" %}
{% block subtitle %}
  {% set total_count = queue_counts.values() | sum %}
  {% if total_count %}{{ total_count }} {{ 'case is' if total_count == 1 else 'cases are' }} waiting for a decision.
  {% elif queue_counts %}Every queue is clear.{% endif %}
{% endblock %}
{% block content %}
{% if queue_counts %}
<div class="tiles">
  {% for queue in admin_view.admin.queues if queue.title in queue_counts %}
  <a class="card tile {{ 'highlighted' if queue_counts[queue.title] }}" href="{{ queue.menu.get_url() }}">
    <span class="icon-tile">{{ ui.icon(queue.icon) }}</span>
    <strong class="figure">{{ queue_counts[queue.title] }}</strong>
    <span>{{ queue.title }}</span>
  </a>
  {% endfor %}
</div>
{% endif %}
<h2>Your recent activity</h2>
{% if entries %}
  {{ ui.audit_table(entries, show_staff=false) }}
{% else %}
  {{ ui.empty_state('history', 'No activity yet', 'Your decisions and changes will be listed here.') }}
{% endif %}
{% endblock %}
