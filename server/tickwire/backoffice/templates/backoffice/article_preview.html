<article class="card stack" aria-label="Preview">
  <div class="actions">
    <span class="pill accent">{{ kind_labels.get(preview.kind, 'News') }}</span>
    <span class="secondary">{{ preview.category | label }}</span>
  </div>
  <div>
    <h2 class="headline" dir="auto">{{ preview.headline }}</h2>
    <small>{% if preview.author_role %}<bdi>{{ preview.author_role }}</bdi> · {% endif %}{{ preview.source }}</small>
  </div>
  {% for paragraph in preview.paragraphs %}<p class="article-body" dir="auto">{{ paragraph }}</p>{% endfor %}
  {% if preview.symbols %}
  <div class="actions">{% for symbol in preview.symbols %}<span class="pill">{{ symbol }}</span>{% endfor %}</div>
  {% endif %}
</article>
