{% extends "backoffice/layout.html" %}
{% block title %}Stories from feeds{% endblock %}
{% block subtitle %}Open a story to retract it from the app, or to restore it. Newest first.{% endblock %}
{% block content %}
<form class="toolbar" role="search">
  {{ ui.search_field('q', 'Headline') }}
  <select name="status" aria-label="Status">
    {% for option in statuses %}<option value="{{ option }}" {{ 'selected' if option == status }}>{{ option | label }}</option>{% endfor %}
  </select>
  <button class="button">Search</button>
</form>
{% if page.items %}
  {% call ui.table(['Story', 'Instruments', 'Status', 'Publication']) %}
    {% for article in page.items %}
    <tr>
      <td>
        <a class="row-link" href="{{ url_for('.show_article', article_id=article.id) }}"><bdi>{{ article.headline }}</bdi></a>
        <small><bdi>{{ article.source }}</bdi></small>
      </td>
      <td class="secondary">{{ article.symbols | join(', ') or '–' }}</td>
      <td>{{ ui.pill(article.status) }}</td>
      <td class="secondary nowrap">{{ article.published_at | time }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.pager(page) }}
{% else %}
  {{ ui.empty_state('feed', 'No %s stories found' % status, 'Change the search or the status.') }}
{% endif %}
{% endblock %}
