{% extends "backoffice/transactions.html" %}
{% block content %}
<form class="toolbar" role="search">
  {{ ui.search_field('q', 'Transfer reference, also of an expired deposit') }}
  <button class="button">Find</button>
</form>
{{ super() }}
{% endblock %}
{% block empty %}
{% if request.args.q %}
  {% call ui.empty_state('search', 'No deposit has this reference', 'Enter the whole reference from the bank statement.') %}
    <a class="button" href="{{ url_for('.list_cases') }}">Clear search</a>
  {% endcall %}
{% else %}{{ super() }}{% endif %}
{% endblock %}
