{% extends "backoffice/transaction.html" %}
{% set is_incident = case is not sameas transaction %}
{% block title %}{{ case.kind | label if is_incident else super() }}{% endblock %}
{% block amount %}{{ admin_view.describe_amount(case) }}{% endblock %}

{% block notices %}
{% if form %}{{ ui.form_errors(form) }}{% endif %}
{% if is_incident and case.resolved_at %}
  {{ ui.notice('Resolved by %s on %s. %s' % (case.staff_email, case.resolved_at | time, case.note or '')) }}
{% elif is_incident %}
  {{ ui.notice(admin_view.advice_by_kind[case.kind]) }}
{% elif payout_hold == 'reversed_payment' %}
  {{ ui.notice('This client has a reversed card payment under Needs attention. Pay nothing out until it is closed.', 'negative') }}
{% elif payout_hold == 'identity' and transaction.payouts %}
  {{ ui.notice('This client’s identity is not approved. Payouts wait until it is.', 'negative') }}
{% endif %}
{% include 'backoffice/duplicate_warning.html' %}
{% endblock %}

{% block decisions %}
{% if decisions and is_own_case %}
  {{ ui.own_case_notice() }}
{% else %}
  {% for name, offered in decisions.items() %}
  <form class="card stack" method="post" action="{{ url_for('.decide_case', case_id=case.id, decision_name=name) }}">
    {{ ui.csrf_field() }}
    {% for field in (form if offered == decision else offered.form_class(none)) %}{{ ui.field(field, autocomplete='off') }}{% endfor %}
    <button class="button {{ 'primary' if offered.is_primary else 'destructive' }}">{{ offered.label }}</button>
  </form>
  {% endfor %}
{% endif %}
{% endblock %}
