{% extends "backoffice/layout.html" %}
{% block title %}Proof of {{ document.kind }}{% endblock %}
{% block subtitle %}Sent {{ document.submitted_at | time }}{% endblock %}
{% block actions %}{{ ui.pill('superseded' if document.superseded_at else 'revoked' if document.revoked_at else document.status) }}{% endblock %}

{% macro decision_fields() %}
{{ ui.csrf_field() }}<input type="hidden" name="profile_revision" value="{{ profile.revision }}">
{% endmacro %}

{% macro approved_details(approved) %}
{{ ui.facts([
  ('Name', approved.first_name ~ ' ' ~ approved.last_name),
  ('Date of birth', approved.dob),
  ('Address', [approved.address_line, approved.postcode, approved.city, approved.country] | select | join(', ')),
]) }}
{% endmacro %}

{% block content %}
{% set file_url = url_for('.send_file', document_id=document.id) %}
{{ ui.form_errors(form) }}
<div class="columns">
  <section class="card stack">
    <div class="card-header">
      <span class="secondary"><bdi>{{ document.file_name }}</bdi> · {{ document.size_bytes | filesizeformat }}</span>
      <a class="nowrap" href="{{ file_url }}" target="_blank">Open full size</a>
    </div>
    {% if document.mime.startswith('image/') %}
    <img class="file-viewer" src="{{ file_url }}" alt="The client's proof of {{ document.kind }}">
    {% else %}
    <iframe class="file-viewer" src="{{ file_url }}#navpanes=0&amp;view=FitH" title="The client's proof of {{ document.kind }}"></iframe>
    {% endif %}
  </section>
  <div class="stack">
    {{ ui.client_card(document.user, profile) }}
    {% if document.reason %}
      {{ ui.notice(('Approval revoked: ' if document.revoked_at else 'Rejected: ') ~ document.reason) }}
    {% endif %}
    {% if document.approved_profile %}
      <section class="card">
        <h2>Approved against</h2>
        {{ approved_details(document.approved_profile) }}
      </section>
    {% elif previous_approval %}
      <section class="card">
        <div class="card-header">
          <h2>Previously approved as</h2>
          <a class="nowrap" href="{{ url_for('.show_document', document_id=previous_approval.id) }}">Open that document</a>
        </div>
        {{ approved_details(previous_approval.approved_profile) }}
      </section>
    {% endif %}
    {% if is_own_case and (is_revocable or document.status == 'under_review') %}
      {{ ui.own_case_notice() }}
    {% elif is_revocable %}
      <form class="card stack" method="post" action="{{ url_for('.revoke_approval', document_id=document.id) }}">
        {{ ui.csrf_field() }}
        <p class="secondary">The client is asked for a new document.{% if document.kind == 'identity' %} Their payouts wait until it is approved.{% endif %}</p>
        {{ ui.field(revocation_form.reason, rows=2, dir='auto') }}
        <button class="button destructive">Revoke approval</button>
      </form>
    {% elif document.status == 'under_review' %}
      <section class="card stack">
        <form class="stack" method="post" action="{{ url_for('.approve_document', document_id=document.id) }}">
          {{ decision_fields() }}
          <button class="button primary">Approve</button>
        </form>
        <form class="stack" method="post" action="{{ url_for('.reject_document', document_id=document.id) }}">
          {{ decision_fields() }}
          {{ ui.field(rejection_form.reason, rows=2, dir='auto') }}
          <div class="actions">
            {% for label, text in suggested_reasons.items() %}
            <button type="button" class="button chip" data-field-id="reason" data-suggestion="{{ text }}">{{ label }}</button>
            {% endfor %}
          </div>
          <button class="button destructive">Reject</button>
        </form>
      </section>
    {% endif %}
  </div>
</div>
{% endblock %}
