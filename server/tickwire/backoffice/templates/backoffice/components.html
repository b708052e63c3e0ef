{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="{{ url_for('backoffice.static', filename='icons.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro brand() %}
<div class="brand">
  <img src="{{ url_for('backoffice.static', filename='logo.svg') }}" alt="" width="36" height="36">
  <div><strong>Tickwire</strong><small>Back office</small></div>
</div>
{% endmacro %}

{% macro notice(text, tone='accent') %}
<div class="notice {{ tone }}" role="{{ 'alert' if tone == 'negative' else 'status' }}">
  {{ icon('check' if tone == 'positive' else 'alert') }}<p dir="auto">{{ text }}</p>
</div>
{% endmacro %}

{% macro flashed_messages() %}
{% for tone, text in get_flashed_messages(with_categories=true) %}{{ notice(text, tone) }}{% endfor %}
{% endmacro %}

{% macro pill(status) -%}
<span class="pill {{ status | tone }}">{{ status | label }}</span>
{%- endmacro %}

{% macro empty_state(icon_name, heading, advice) %}
<section class="card empty-state">
  <span class="icon-tile">{{ icon(icon_name) }}</span>
  <h2>{{ heading }}</h2>
  <p class="secondary">{{ advice }}</p>
  {% if caller %}{{ caller() }}{% endif %}
</section>
{% endmacro %}

{#- Columns whose heading is in `numeric` are aligned to the end. -#}
{% macro table(headings, numeric=[]) %}
<div class="card table-card">
  <table>
    <thead><tr>
      {% for heading in headings %}<th scope="col" {% if heading in numeric %}class="numeric"{% endif %}>{{ heading }}</th>{% endfor %}
    </tr></thead>
    <tbody>{{ caller() }}</tbody>
  </table>
</div>
{% endmacro %}

{#- Takes (term, value) pairs and omits those without a value. -#}
{% macro facts(pairs) %}
<dl class="facts">
  {% for term, value in pairs if value %}<div><dt>{{ term }}</dt><dd><bdi>{{ value }}</bdi></dd></div>{% endfor %}
</dl>
{% endmacro %}

{% macro age(time) -%}
<time datetime="{{ time.isoformat() }}" title="{{ time | time }}">{{ time | age }}</time>
{%- endmacro %}

{% macro pager(page) %}
{% if page.next_cursor or request.args.cursor %}
{% set parameters = request.args.to_dict() %}
<nav class="actions" aria-label="Pages">
  {% if request.args.cursor %}<a class="button" href="?{{ dict(parameters, cursor='') | urlencode }}">First page</a>{% endif %}
  {% if page.next_cursor %}<a class="button" href="?{{ dict(parameters, cursor=page.next_cursor) | urlencode }}">Next page</a>{% endif %}
</nav>
{% endif %}
{% endmacro %}

{% macro search_field(name, label) %}
<label class="search">
  {{ icon('search') }}
  <input type="search" name="{{ name }}" value="{{ request.args[name] }}" placeholder="{{ label }}" aria-label="{{ label }}" maxlength="200">
</label>
{% endmacro %}

{% macro csrf_field() %}<input type="hidden" name="csrf_token" value="{{ csrf_token() }}">{% endmacro %}

{% macro edit_form_state(form) %}
{{ csrf_field() }}
{% if form.is_new %}<input type="hidden" name="id" value="{{ form.record_id }}" data-new-record-id>{% endif %}
{% for name, hash in form.initial_hashes.items() %}<input type="hidden" name="initial_{{ name }}" value="{{ hash }}">{% endfor %}
{% endmacro %}

{% macro form_errors(form) %}
{% for text in form.form_errors %}{{ notice(text, 'negative') }}{% endfor %}
{% endmacro %}

{% macro field_message(form_field) %}
<div id="{{ form_field.id }}-message">
  {% for text in form_field.errors %}
    <small class="field-error" role="alert">{{ icon('alert') }}{{ text }}</small>
  {% else %}
    {% if form_field.description %}<small>{{ form_field.description }}</small>{% endif %}
  {% endfor %}
</div>
{% endmacro %}

{% macro field(form_field) %}
<div class="field {{ 'checkbox' if form_field.type == 'BooleanField' }}">
  {{ form_field.label }}
  {{ form_field(aria_describedby=form_field.id ~ '-message', aria_invalid='true' if form_field.errors else false, **kwargs) }}
  {{ field_message(form_field) }}
</div>
{% endmacro %}

{% macro audit_table(entries, show_staff=true) %}
{% call table(['Time'] + (['Staff'] if show_staff else []) + ['Action', 'Details', 'Client']) %}
  {% for entry in entries %}
  <tr>
    <td class="secondary nowrap">{{ entry.created_at | time }}</td>
    {% if show_staff %}<td>{{ entry.staff_email or 'Command line' }}</td>{% endif %}
    <td>{{ pill(entry.action) }}</td>
    <td title="{{ entry.subject_id or '' }}"><bdi>{{ entry.summary }}</bdi>{% if entry.note %}{% for line in entry.note.splitlines() %}<small><bdi>{{ line }}</bdi></small>{% endfor %}{% endif %}</td>
    <td>{{ entry.client.email if entry.client else '–' }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{% endmacro %}

{% macro client_name(user, profile, url) %}
<a class="row-link" href="{{ url }}"><bdi>{{ profile.full_name if profile else user.email }}</bdi></a>
<small>{{ user.email if profile else 'No profile' }}{{ ' · Deleted, records retained' if user.deleted_at }}</small>
{% endmacro %}

{% macro profile_facts(user, profile) %}
{{ facts([
  ('Name', profile.full_name),
  ('Date of birth', profile.dob | date),
  ('Address', profile.address_line),
  ('City', [profile.postcode, profile.city] | select | join(' ')),
  ('Country', profile.country | country),
  ('Phone', profile.phone),
  ('Email', user.email),
] if profile else [('Email', user.email), ('Profile', 'Not completed')]) }}
{% endmacro %}

{% macro client_card(user, profile) %}
<section class="card">
  <div class="card-header">
    <h2>Client</h2>
    <a href="{{ url_for('backoffice_clients.show_client', user_id=user.id) }}">Open client page</a>
  </div>
  {{ profile_facts(user, profile) }}
</section>
{{ retention_notice(user) }}
{% endmacro %}

{% macro retention_notice(user) %}
{% if user.deleted_at %}
{{ notice('This client deleted their data on %s and gets no push or mail. These records are retained until %s.' % (user.deleted_at | date, user.deleted_at | retention_end | date)) }}
{% endif %}
{% endmacro %}

{% macro own_case_notice() %}{{ notice('This is your own case. A colleague has to decide it.') }}{% endmacro %}
