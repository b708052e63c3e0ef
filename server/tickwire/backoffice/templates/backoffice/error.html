{% extends "backoffice/base.html" %}
{% import "backoffice/components.html" as ui %}
{% block title %}{{ heading }}{% endblock %}
{% block body %}
<main class="centered">
  {{ ui.brand() }}
  <section class="card empty-state">
    <span class="icon-tile">{{ ui.icon('alert') }}</span>
    <h1>{{ heading }}</h1>
    <p class="secondary">{{ advice }}</p>
    <a class="button primary" href="{{ url_for('backoffice_overview.show_overview') }}">Go to the overview</a>
  </section>
</main>
{% endblock %}
