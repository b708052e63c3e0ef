{% extends "backoffice/layout.html" %}
{% block title %}{{ incident.kind | label }}{% endblock %}
{% block subtitle %}Opened {{ incident.created_at | time }}{% endblock %}
{% block content %}
{% set account = incident.account %}
{{ ui.form_errors(form) }}
{% if incident.resolved_at %}
  {{ ui.notice('Resolved by %s on %s. %s' % (incident.staff_email, incident.resolved_at | time, incident.note)) }}
{% else %}
  {{ ui.notice(admin_view.advice_by_kind[incident.kind]) }}
{% endif %}
<div class="columns">
  <div class="stack">
    <section class="card highlighted">
      <div class="card-header">
        <strong class="figure">{{ account.balance | money(account.currency) }}</strong>
        {{ ui.pill(account.status) }}
      </div>
      {{ ui.facts([
        ('Details', incident.detail),
        ('Trading account', [account.platform, account.login] | select | join(' · ')),
        (admin_view.id_labels_by_table[incident.record_table], incident.record_id),
      ]) }}
    </section>
  </div>
  <div class="stack">
    {% if not incident.resolved_at and is_own_case %}
      {{ ui.own_case_notice() }}
    {% elif not incident.resolved_at %}
    <form class="card stack" method="post" action="{{ url_for('.resolve_case', case_id=incident.id) }}">
      {{ ui.csrf_field() }}
      {{ ui.field(form.note) }}
      <button class="button primary">{{ 'Resolve and retry' if incident.kind == 'call_refused' else 'Resolve' }}</button>
    </form>
    {% endif %}
    {{ ui.client_card(incident.user, profile) }}
  </div>
</div>
{% endblock %}
