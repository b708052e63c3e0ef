{% extends "backoffice/layout.html" %}
{% block content %}
{% set search = admin_view.search %}
{% if search %}
<form class="toolbar" role="search">
  {{ ui.search_field('q', search.label) }}
  <button class="button">Find</button>
</form>
{% endif %}
{% if page.items %}
  {% call ui.table(['Client', 'Case', 'Account', 'Amount', 'Waiting'], numeric=['Amount', 'Waiting']) %}
    {% for case in page.items %}
    {% set transaction = admin_view.get_transaction(case) %}
    <tr>
      <td>{{ ui.client_name(transaction.user, profiles.get(transaction.user_id), url_for('.show_case', case_id=case.id)) }}</td>
      <td>
        {% if case is not sameas transaction %}{{ ui.pill(case.kind) }}
        {% elif case.transfer_reference %}{{ case.transfer_reference }}<small>{{ (case.reason or case.stage) | label }}</small>
        {% else %}To {{ case.payouts | map(attribute='method') | unique | join(' and ') }}{% endif %}
        {% if case.id in duplicate_ids %}<span class="pill negative">Possible duplicate</span>{% endif %}
        {% if case.bank_payout and case.bank_payout.reference %}<small>{{ case.bank_payout.status | label }} · <bdi>{{ case.bank_payout.reference }}</bdi></small>
        {% elif case.bank_payout and case.bank_payout.claimed_by %}<small>Claimed by {{ case.bank_payout.claimed_by }}</small>{% endif %}
      </td>
      <td>{{ transaction.account.login }}<small>{{ transaction.account.platform }}</small></td>
      <td class="numeric"><strong>{{ admin_view.describe_amount(case) }}</strong></td>
      <td class="numeric">{{ ui.age(case.created_at) }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.pager(page) }}
{% elif search and request.args.q %}
  {% call ui.empty_state('search', search.empty_title, 'Enter the whole reference from the bank statement.') %}
    <a class="button" href="{{ url_for('.list_cases') }}">Clear search</a>
  {% endcall %}
{% else %}
  {{ ui.empty_state('check', 'This queue is clear', admin_view.empty_text) }}
{% endif %}
{% endblock %}
