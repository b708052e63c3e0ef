{% extends "backoffice/base.html" %}
{% import "backoffice/components.html" as ui %}

{% macro menu_link(item) %}
<a href="{{ item.get_url() }}" {% if item.is_active(admin_view) %}aria-current="page"{% endif %}>
  {{ ui.icon(item.get_icon_value()) }}<span>{{ item.name }}</span>
  {% if queue_counts.get(item.name) %}<span class="count">{{ queue_counts[item.name] }}</span>{% endif %}
</a>
{% endmacro %}

{% block title %}{{ admin_view.title }}{% endblock %}

{% block body %}
<div class="shell">
  <aside class="sidebar">
    {{ ui.brand() }}
    <nav aria-label="Back office">
      {% for item in admin_view.admin.menu() if item.is_accessible() and item.is_visible() %}
        {% if item.is_category() %}
          <p class="menu-heading">{{ item.name }}</p>
          {% for child in item.get_children() %}{{ menu_link(child) }}{% endfor %}
        {% else %}
          {{ menu_link(item) }}
        {% endif %}
      {% endfor %}
    </nav>
    <form class="member" method="post" action="{{ url_for('backoffice_session.sign_out') }}">
      {{ ui.csrf_field() }}
      <div>
        <strong>{{ g.staff_member.email }}</strong>
        <small>{{ g.staff_member.roles | map('label') | join(', ') }}</small>
      </div>
      <button class="icon-button" aria-label="Sign out" title="Sign out">{{ ui.icon('exit') }}</button>
    </form>
  </aside>
  <main>
    <header class="page-header">
      <div>
        {% if request.path != admin_view.menu.get_url() %}
        <a class="back-link" href="{{ admin_view.menu.get_url() }}">{{ ui.icon('back') }}{{ admin_view.title }}</a>
        {% endif %}
        <h1 dir="auto">{{ self.title() }}</h1>
        <p class="secondary">{% block subtitle %}{{ admin_view.description }}{% endblock %}</p>
      </div>
      <div class="actions">{% block actions %}{% endblock %}</div>
    </header>
    {{ ui.flashed_messages() }}
    {% block content %}{% endblock %}
  </main>
</div>
<script type="module" src="{{ url_for('backoffice.static', filename='forms.js') }}"></script>
{% endblock %}
