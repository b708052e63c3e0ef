{% extends "backoffice/layout.html" %}
{% block title %}{{ 'Edit article' if article else 'New article' }}{% endblock %}
{% block subtitle %}
  {{ 'This article is published: readers get your changes when you save.' if article.status == 'published' else 'Saving does not publish it.' }}
{% endblock %}
{% block content %}
{{ ui.form_errors(form) }}
<div class="columns">
  {#- Percent-encoding would triple the size of a long text in a non-Latin script. #}
  <form class="card stack" method="post" enctype="multipart/form-data" {{ 'data-unsaved' if form.is_submitted() }}>
    {{ ui.edit_form_state(form) }}
    {{ ui.field(form.headline, dir='auto') }}
    <div class="field-row">
      {{ ui.field(form.kind) }}{{ ui.field(form.category) }}{{ ui.field(form.author_role, placeholder='Senior analyst') }}
    </div>
    {{ ui.field(form.body, rows=10, dir='auto') }}
    {{ ui.field(form.summary, dir='auto') }}
    <fieldset class="field">
      <legend>{{ form.symbols.label.text }}</legend>
      <div class="actions choices">
        {% for symbol in form.symbols %}
        <label class="button chip"><input type="checkbox" name="symbols" value="{{ symbol.data }}" {{ 'checked' if symbol.checked }}>{{ symbol.data }}</label>
        {% endfor %}
      </div>
      {{ ui.field_message(form.symbols) }}
    </fieldset>
    <div class="actions">
      <button class="button" name="preview">Preview</button>
      <button class="button primary">{{ 'Save changes' if article else 'Save draft' }}</button>
    </div>
  </form>
  {% if preview %}
    {% include "backoffice/article_preview.html" %}
  {% else %}
    {{ ui.empty_state('article', 'No preview yet', 'Press Preview to see the text as readers will.') }}
  {% endif %}
</div>
{% endblock %}
