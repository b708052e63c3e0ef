{% extends "backoffice/layout.html" %}
{% block actions %}
<a class="button" href="{{ url_for('.list_feed_stories') }}">{{ ui.icon('feed') }}Stories from feeds</a>
<a class="button primary" href="{{ url_for('.edit_article') }}">{{ ui.icon('plus') }}New article</a>
{% endblock %}
{% block content %}
<nav class="actions" aria-label="Status">
  {% for option in [none] + statuses %}
  <a class="button chip" href="{{ url_for('.list_articles', status=option) }}" {% if option == status %}aria-current="true"{% endif %}>{{ (option or 'all') | label }}</a>
  {% endfor %}
</nav>
{% if page.items %}
  {% call ui.table(['Article', 'Instruments', 'Status', 'Publication']) %}
    {% for article in page.items %}
    <tr>
      <td>
        <a class="row-link" href="{{ url_for('.show_article', article_id=article.id) }}"><bdi>{{ article.headline }}</bdi></a>
        <small>{{ kind_labels[article.kind] }} · <bdi>{{ article.author_role }}</bdi></small>
      </td>
      <td class="secondary">{{ article.symbols | join(', ') or '–' }}</td>
      <td>{{ ui.pill(article.status) }}</td>
      <td class="secondary nowrap">{{ article.published_at | time if article.published_at else '–' }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.pager(page) }}
{% else %}
  {{ ui.empty_state('article', 'No %s articles' % status if status else 'No articles yet', 'Write one, then publish it now or at a set time.') }}
{% endif %}
{% endblock %}
