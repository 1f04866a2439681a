{% extends "dev/page.html" %}
{% block content %}
<h1>Sample photos</h1>
<p>Press and hold a photo to save it to the phone's library.</p>
<div class="photos">
  {% for file_name in file_names %}<img src="/dev/sample-photos/{{ file_name }}" alt="{{ file_name }}">{% endfor %}
</div>
{% endblock %}
