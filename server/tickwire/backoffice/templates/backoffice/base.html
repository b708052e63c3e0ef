{#- The HTML document around every page. -#}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Tickwire back office</title>
  <link rel="icon" href="{{ url_for('backoffice.static', filename='logo.svg') }}">
  {% for filename in ['theme.css', 'layout.css', 'components.css', 'forms.css'] %}
  <link rel="stylesheet" href="{{ url_for('backoffice.static', filename=filename) }}">
  {% endfor %}
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
