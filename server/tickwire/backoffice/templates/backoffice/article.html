{% extends "backoffice/layout.html" %}
{% block title %}Article{% endblock %}
{% block subtitle %}{{ 'The text as readers see it.' if article.editorial else 'A story from a feed. It cannot be edited, and once retracted it stays so when the feed delivers it again.' }}{% endblock %}
{% block actions %}{% if article.editorial %}<a class="button" href="{{ url_for('.edit_article', article_id=article.id) }}">Edit</a>{% endif %}{% endblock %}

{% macro action_form(endpoint) %}
<form class="stack" method="post" action="{{ url_for(endpoint, article_id=article.id) }}">{{ ui.csrf_field() }}{{ caller() }}</form>
{% endmacro %}

{% block content %}
{{ ui.form_errors(form) }}
<div class="columns">
  {% with preview = article %}{% include "backoffice/article_preview.html" %}{% endwith %}
  <section class="card stack">
    <div class="card-header">
      <div><h2>Publication</h2>{% if article.published_at %}<small>{{ article.published_at | time }}</small>{% endif %}</div>
      {{ ui.pill(article.status) }}
    </div>
    {% if article.status == 'retracted' and not article.editorial %}
      {% call action_form('.publish_article') %}<button class="button primary">Restore</button>{% endcall %}
    {% elif article.status != 'published' %}
      {% call action_form('.publish_article') %}<button class="button primary">Publish now</button>{% endcall %}
      {% call action_form('.schedule_article') %}
        {{ ui.field(form.publish_at) }}
        <button class="button">Schedule</button>
      {% endcall %}
    {% endif %}
    {% if article.status == 'published' %}
      {% call action_form('.retract_article') %}
        <button class="button destructive" data-confirm="Remove this article from the app?">Retract</button>
      {% endcall %}
    {% elif article.status == 'scheduled' %}
      {% call action_form('.retract_article') %}<button class="button destructive">Return to drafts</button>{% endcall %}
    {% elif article.status == 'draft' %}
      {% call action_form('.delete_draft') %}
        <button class="button destructive" data-confirm="Delete this draft? This cannot be undone.">Delete draft</button>
      {% endcall %}
    {% endif %}
  </section>
</div>
{% endblock %}
