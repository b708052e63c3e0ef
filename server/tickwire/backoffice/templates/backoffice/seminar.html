{% extends "backoffice/layout.html" %}
{% block title %}{{ seminar.title if seminar else 'New seminar' }}{% endblock %}
{% block subtitle %}
  {{ 'Registered clients are told of a new title, time, place or language.' if seminar else 'It appears in the app as soon as you save it.' }}
{% endblock %}
{% block actions %}{% if seminar %}{{ ui.pill(status) }}{% endif %}{% endblock %}
{% block content %}
{{ ui.form_errors(form) }}
<div class="columns">
  <form class="card stack" method="post" {{ 'data-unsaved' if form.errors }}
    action="{{ url_for('.edit_seminar', seminar_id=seminar.id) if seminar else url_for('.create_seminar') }}">
    {{ ui.edit_form_state(form) }}
    {{ ui.field(form.title, dir='auto') }}
    {{ ui.field(form.description, rows=4, dir='auto') }}
    <div class="field-row">{{ ui.field(form.starts_at) }}{{ ui.field(form.ends_at) }}</div>
    {{ ui.field(form.time_zone) }}
    {{ ui.field(form.online) }}
    <div class="online-only">{{ ui.field(form.joining_url, inputmode='url', placeholder='https://') }}</div>
    <div class="field-row on-site-only">{{ ui.field(form.city) }}{{ ui.field(form.venue) }}</div>
    <div class="field-row">{{ ui.field(form.language) }}{{ ui.field(form.seats, min=1) }}</div>
    {% if status != 'cancelled' %}
    <div class="actions">
      <button class="button primary">Save seminar</button>
      {% if status in ('open', 'full') %}
      <button class="button destructive" formnovalidate formaction="{{ url_for('.cancel_seminar', seminar_id=seminar.id) }}"
        data-confirm="Cancel this seminar and notify everyone who registered? This cannot be undone.">Cancel seminar</button>
      {% endif %}
    </div>
    {% endif %}
  </form>
  {% if seminar and registrants.items %}
  <div class="stack">
    {% call ui.table(['Registered: %d of %d' % (seminar.taken, seminar.seats), 'Since'], numeric=['Since']) %}
      {% for registrant in registrants.items %}
      <tr>
        <td><bdi>{{ registrant.full_name or registrant.email }}</bdi>{% if registrant.full_name %}<small>{{ registrant.email }}</small>{% endif %}</td>
        <td class="numeric secondary">{{ registrant.registered_at | date }}</td>
      </tr>
      {% endfor %}
    {% endcall %}
    {{ ui.pager(registrants) }}
  </div>
  {% elif seminar %}
    {{ ui.empty_state('clients', 'No registrations yet', 'Clients who register will be listed here.') }}
  {% endif %}
</div>
{% endblock %}
