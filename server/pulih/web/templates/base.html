<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title required %}{% endblock %} · Pulih</title>
  <link rel="icon" type="image/svg+xml" href="{{ get_static_url('logo.svg') }}">
  <link rel="stylesheet" href="{{ get_static_url('css/base.css') }}">
  <link rel="stylesheet" href="{{ get_static_url('css/components.css') }}">
  <link rel="stylesheet" href="{{ get_static_url('css/forms.css') }}">
  <script type="module" src="{{ get_static_url('forms.js') }}"></script>
  {% block head %}{% endblock %}
</head>
<body>
{% block body required %}{% endblock %}
</body>
</html>
