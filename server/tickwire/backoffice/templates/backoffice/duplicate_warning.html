{% if is_possible_duplicate %}
{{ ui.notice('This client has another open withdrawal of the same amount. Check that they meant to request both.', 'negative') }}
{% endif %}
