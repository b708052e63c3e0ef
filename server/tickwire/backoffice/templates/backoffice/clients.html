{% extends "backoffice/layout.html" %}
{% block content %}
<form class="toolbar" role="search">
  {{ ui.search_field('q', 'Name, email, phone or account login') }}
  <button class="button">Search</button>
</form>
{% if page.items %}
  {% call ui.table(['Client', 'Country', 'Phone', 'Client since']) %}
    {% for user in page.items %}
    {% set profile = profiles.get(user.id) %}
    <tr>
      <td>{{ ui.client_name(user, profile, url_for('.show_client', user_id=user.id)) }}</td>
      <td>{{ profile.country | country if profile else '–' }}</td>
      <td>{{ profile.phone if profile else '–' }}</td>
      <td>{{ user.created_at | date }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.pager(page) }}
{% elif request.args.q %}
  {% call ui.empty_state('search', 'No matching clients', 'Check the spelling, or search for part of the name.') %}
    <a class="button" href="{{ url_for('.search_clients') }}">Clear search</a>
  {% endcall %}
{% else %}
  {{ ui.empty_state('clients', 'No clients yet', 'A client appears here after signing in to the app.') }}
{% endif %}
{% endblock %}
