{% extends "backoffice/layout.html" %}
{% block title %}{{ event.title }}{% endblock %}
{% block subtitle %}{{ event.country | country }} · {{ event.time | date if event.all_day else event.time | time }} · source: {{ event.source }}{% endblock %}
{% block content %}
{{ ui.form_errors(form) }}
<div class="columns">
  <form class="card stack" method="post" {{ 'data-unsaved' if form.errors }}>
    {{ ui.edit_form_state(form) }}
    <div class="field-row">{{ ui.field(form.actual) }}{{ ui.field(form.forecast) }}{{ ui.field(form.previous) }}</div>
    {{ ui.field(form.title) }}
    <div class="field-row">{{ ui.field(form.time) }}{{ ui.field(form.country) }}</div>
    <div class="field-row">{{ ui.field(form.category) }}{{ ui.field(form.impact) }}</div>
    <div class="field-row">{{ ui.field(form.all_day) }}{{ ui.field(form.cancelled) }}</div>
    <div class="actions"><button class="button primary">Save correction</button><a class="button" href="{{ url_for('.describe_event', event_id=event.id) }}">Edit description</a></div>
  </form>
  {% if event.source_values %}
  <form class="card stack" method="post" action="{{ url_for('.restore_event', event_id=event.id) }}">
    {{ ui.csrf_field() }}
    <div><h2>What the source says</h2><small>Imports no longer change these fields.</small></div>
    <dl class="facts">
      {% for name, value in event.source_values.items() %}
      <div><dt>{{ form[name].label.text if name in form else name | label }}</dt><dd>{{ 'Empty' if value is none else ('Yes' if value else 'No') if value is boolean else value }}</dd></div>
      {% endfor %}
    </dl>
    <button class="button" data-confirm="Discard all corrections of this event?">Restore the source's values</button>
  </form>
  {% else %}
    {{ ui.empty_state('feed', 'No corrections', 'Every field follows the source until you change it.') }}
  {% endif %}
</div>
{% endblock %}
