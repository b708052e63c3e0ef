{% extends "backoffice/layout.html" %}
{% block title %}{{ transaction.method | label }} {{ transaction.kind }}{% endblock %}
{% block subtitle %}Requested {{ transaction.created_at | time }}{% endblock %}
{% block content %}
{% set currency, account = transaction.currency, transaction.account %}
{% block notices %}{% endblock %}
<div class="columns">
  <div class="stack">
    <section class="card highlighted">
      <div class="card-header">
        <strong class="figure">{% block amount %}{{ transaction.amount | money(transaction.currency) }}{% endblock %}</strong>
        {{ ui.pill(transaction.status) }}
      </div>
      {{ ui.facts([
        ('Requested', transaction.requested_amount | money(currency)),
        ('Transfer reference', transaction.transfer_reference),
        ("Provider's reference", transaction.provider_ref),
        ('Card', transaction.card_brand and (transaction.card_brand | label ~ ' ···· ' ~ transaction.last_digits)),
        ('Trading account', account.platform ~ ' · ' ~ account.login),
        ('Balance', account.balance | money(currency)),
        ('Free margin', account.free_margin | money(currency)),
        ('Transaction ID', transaction.id),
      ]) }}
    </section>
    {% for payout in transaction.payouts %}
    {% set is_withheld = payout.method == 'bank' and payout.status == 'pending' and payout.claimed_by != g.staff_member.email %}
    <section class="card">
      <div class="card-header"><h2>{{ payout.amount | money(currency) }} to {{ payout.method }}</h2>{{ ui.pill(payout.status) }}</div>
      {{ ui.facts([
        ('Card', payout.card_brand and (payout.card_brand | label ~ ' ···· ' ~ payout.last_digits)),
        ('Account holder', payout.account_holder),
      ] + ([
        ('Bank account', '···· ' ~ (payout.iban or payout.account_number)[-4:] ~ ' (shown in full to whoever claims the transfer)'),
      ] if is_withheld else [
        ('IBAN', payout.iban),
        ('Account number', payout.account_number),
        ('BIC', payout.bic),
      ]) + [
        ('Claimed by', payout.claimed_by),
        ('Reference', payout.reference),
      ]) }}
    </section>
    {% endfor %}
    {% call ui.table(['History', 'By', 'Time'], numeric=['Time']) %}
      {% for transition in transaction.history %}
      <tr>
        <td>{{ transition.stage | label }}<small><bdi>{{ transition.note or (transition.reason or '') | label }}</bdi></small></td>
        <td>{{ transition.staff_email or '–' }}</td>
        <td class="numeric secondary">{{ transition.created_at | time }}</td>
      </tr>
      {% endfor %}
    {% endcall %}
  </div>
  <div class="stack">
    {% block decisions %}{% endblock %}
    {{ ui.client_card(transaction.user, profile) }}
  </div>
</div>
{% endblock %}
