{% extends "backoffice/layout.html" %}
{% block content %}
{% if page.items %}
  {% call ui.table(['Client', 'Document', 'Country', 'Waiting'], numeric=['Waiting']) %}
    {% for document in page.items %}
    {% set profile = profiles.get(document.user_id) %}
    <tr>
      <td>{{ ui.client_name(document.user, profile, url_for('.show_document', document_id=document.id)) }}</td>
      <td>Proof of {{ document.kind }}<small><bdi>{{ document.file_name }}</bdi> · {{ document.size_bytes | filesizeformat }}</small></td>
      <td>{{ profile.country | country if profile }}</td>
      <td class="numeric">{{ ui.age(document.submitted_at) }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.pager(page) }}
{% else %}
  {{ ui.empty_state('check', 'No documents to review', 'A document appears here when a client sends it for review.') }}
{% endif %}
{% endblock %}
