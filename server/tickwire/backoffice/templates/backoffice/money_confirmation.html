{% extends "backoffice/layout.html" %}
{% block title %}Confirm: {{ decision.label | lower }}{% endblock %}
{% block subtitle %}Nothing has changed yet.{% endblock %}
{% block content %}
<form class="card highlighted stack narrow" method="post">
  {{ ui.csrf_field() }}
  {% for field in form %}<input type="hidden" name="{{ field.name }}" value="{{ field.raw_data[0] }}">{% endfor %}
  <div>
    <small>{{ transaction.method | label }} {{ transaction.kind }}</small>
    <strong class="figure">{{ admin_view.describe_amount(case, form.data) }}</strong>
  </div>
  {{ ui.facts([
    ('Client', profile.full_name or transaction.user.email),
    ('Trading account', transaction.account.platform ~ ' · ' ~ transaction.account.login),
    ('Requested', transaction.requested_amount | money(transaction.currency)),
    ("Bank's reference", form.data.reference),
    ('Note', form.data.note),
  ]) }}
  {% if 'amount' in form and form.amount.data != transaction.requested_amount %}
    {{ ui.notice('This differs from the amount that the client announced.', 'negative') }}
  {% endif %}
  {% include 'backoffice/duplicate_warning.html' %}
  {{ ui.notice(decision.consequence) }}
  <div class="actions">
    <button class="button" name="step" value="edit">Back</button>
    <button class="button primary" name="step" value="confirm">Confirm</button>
  </div>
</form>
{% endblock %}
