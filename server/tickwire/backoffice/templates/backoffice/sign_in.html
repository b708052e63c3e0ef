{% extends "backoffice/base.html" %}
{% import "backoffice/components.html" as ui %}
{% block title %}Sign in{% endblock %}
{% block body %}
<main class="centered">
  {{ ui.brand() }}
  {{ ui.flashed_messages() }}
  {{ ui.form_errors(form) }}
  <section class="card empty-state">
    <span class="icon-tile">{{ ui.icon(admin_view.icon) }}</span>
    <h1>Staff sign-in</h1>
    <p class="secondary">Use your work Google account. Decisions and document views are recorded.</p>
    <div id="google-button" data-client-id="{{ client_id }}" {% if hosted_domain %}data-hosted-domain="{{ hosted_domain }}"{% endif %}></div>
    <div id="google-unavailable" hidden>
      {{ ui.notice("Google's sign-in did not load. Check your connection and reload this page.", 'negative') }}
    </div>
    <form id="sign-in" method="post" hidden>{{ ui.csrf_field() }}{{ form.id_token(value='') }}</form>
  </section>
</main>
<script defer src="{{ script_url }}"></script>
<script type="module" src="{{ url_for('backoffice.static', filename='sign-in.js') }}"></script>
{% endblock %}
