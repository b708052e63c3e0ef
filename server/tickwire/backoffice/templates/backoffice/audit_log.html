{% extends "backoffice/layout.html" %}
{% block content %}
<form class="toolbar" role="search">
  {{ ui.search_field('staff', "Staff member's email") }}
  <select name="action" aria-label="Action">
    <option value="">All actions</option>
    {% for action in actions %}
    <option value="{{ action }}" {{ 'selected' if action == request.args.action }}>{{ action | label }}</option>
    {% endfor %}
  </select>
  {% if request.args.client %}
  <input type="hidden" name="client" value="{{ request.args.client }}">
  <a class="button" href="{{ url_for('.list_entries') }}">Show all clients</a>
  {% endif %}
  <button class="button">Filter</button>
</form>
{% if page.items %}
  {{ ui.audit_table(page.items) }}
  {{ ui.pager(page) }}
{% else %}
  {% call ui.empty_state('history', 'No matching entries', 'Nothing was recorded that matches these filters.') %}
    <a class="button" href="{{ url_for('.list_entries') }}">Clear filters</a>
  {% endcall %}
{% endif %}
{% endblock %}
