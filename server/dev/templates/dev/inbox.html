{% extends "dev/page.html" %}
{% block content %}
<h1>Development inbox</h1>
{% for email in emails %}
  <h2>To {{ email.to }}</h2>
  <p><a href="{{ preview_url }}/sign-in?token={{ email.token }}">Open in the browser preview</a>, or on a phone, tap the button below.</p>
  <iframe title="{{ email.subject }}" srcdoc="&lt;base target=_top&gt;{{ email.html }}"></iframe>
{% empty %}
  <p>No e-mail yet. Enter any address in the app, then reload this page.</p>
{% endfor %}
{% endblock %}
