{% extends "backoffice/layout.html" %}
{% block title %}{{ profile.full_name if profile else user.email }}{% endblock %}
{% block subtitle %}Client since {{ user.created_at | date }} · uses the app in {{ user.language | language }}{% endblock %}
{% block actions %}
  {% if 'auditor' in g.staff_member.roles %}
  <a class="button" href="{{ url_for('backoffice_audit.list_entries', client=user.id) }}">{{ ui.icon('history') }}Audit trail</a>
  {% endif %}
{% endblock %}
{% block content %}
{{ ui.retention_notice(user) }}
<div class="columns">
  <div class="stack">
    {% if accounts %}
      {% call ui.table(['Trading account', 'Type', 'Status', 'Balance'], numeric=['Balance']) %}
        {% for account in accounts %}
        <tr>
          <td><strong>{{ account.login or 'No login yet' }}</strong><small>{{ account.platform }} · 1:{{ account.leverage }}</small></td>
          <td>{{ ui.pill(account.type) }}</td>
          <td>{{ ui.pill(account.status) }}</td>
          <td class="numeric"><strong>{{ account.balance | money(account.currency) }}</strong><small>{{ account.available_balance | money(account.currency) }} available</small></td>
        </tr>
        {% endfor %}
      {% endcall %}
    {% else %}
      {{ ui.empty_state('bank', 'No trading accounts', 'The client opens them in the app.') }}
    {% endif %}
    {% if follows %}
      {% call ui.table(['Followed strategy', 'Account', 'Status', 'Amount'], numeric=['Amount']) %}
        {% for follow in follows %}
        <tr>
          <td><strong><bdi>{{ follow.strategy.manager_alias }}</bdi></strong><small>{{ follow.created_at | time }}</small></td>
          <td>{{ follow.account.login }}</td>
          <td>{{ ui.pill(follow.copy_state) }}{% if follow.reason %}<small>{{ follow.reason | label }}</small>{% endif %}</td>
          <td class="numeric"><strong>{{ follow.amount | money(follow.account.currency) }}</strong><small>{{ 'released' if follow.copy_state == 'stopped' else 'reserved' }}</small></td>
        </tr>
        {% endfor %}
      {% endcall %}
    {% endif %}
    {% if transactions.items %}
      {% call ui.table(['Transaction', 'Account', 'Status', 'Amount'], numeric=['Amount']) %}
        {% for transaction in transactions.items %}
        <tr>
          <td>
            <a class="row-link" href="{{ url_for('.show_transaction', transaction_id=transaction.id) }}">{{ transaction.method | label }} {{ transaction.kind }}</a>
            <small>{{ transaction.created_at | time }}</small>
          </td>
          <td>{{ transaction.account.login }}</td>
          <td>{{ ui.pill(transaction.status) }}</td>
          <td class="numeric"><strong>{{ transaction.amount | money(transaction.currency) }}</strong></td>
        </tr>
        {% endfor %}
      {% endcall %}
      {{ ui.pager(transactions) }}
    {% elif accounts %}
      {{ ui.empty_state('deposit', 'No transactions', 'Deposits and withdrawals will be listed here.') }}
    {% endif %}
  </div>
  <div class="stack">
    <section class="card">
      <div class="card-header"><h2>Profile</h2>{{ ui.pill('unverified' if missing_steps else 'verified') }}</div>
      {{ ui.profile_facts(user, profile) }}
    </section>
    {% if documents %}
      {% call ui.table(['Document', 'Status'], numeric=['Status']) %}
        {% for document in documents %}
        <tr>
          <td>
            {% if 'reviewer' in g.staff_member.roles %}
            <a class="row-link" href="{{ url_for('backoffice_documents.show_document', document_id=document.id) }}">Proof of {{ document.kind }}</a>
            {% else %}Proof of {{ document.kind }}{% endif %}
            <small>{{ document.submitted_at | time }}</small>
          </td>
          <td class="numeric">{{ ui.pill('superseded' if document.superseded_at else document.status) }}</td>
        </tr>
        {% endfor %}
      {% endcall %}
    {% endif %}
    {% if registrations %}
      {% call ui.table(['Seminar', 'Status'], numeric=['Status']) %}
        {% for registration, seminar in registrations %}
        <tr>
          <td><bdi>{{ seminar.title }}</bdi><small>{{ seminar.starts_at | time(seminar.time_zone) }}</small></td>
          <td class="numeric">{{ ui.pill('seminar_cancelled' if seminar.cancelled else registration.status) }}</td>
        </tr>
        {% endfor %}
      {% endcall %}
    {% endif %}
  </div>
</div>
{% endblock %}
