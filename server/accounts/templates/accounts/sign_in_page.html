{% extends "accounts/card.html" %}
{% block heading %}{{ text.page_heading }}{% endblock %}
{% block body %}{{ text.page_body }}{% endblock %}
{% block button %}{{ text.page_button }}{% endblock %}
{% block note %}{{ text.page_note }}{% endblock %}
{% block script %}
<script>
  const token = new URLSearchParams(location.hash.slice(1)).get("token") ?? "";
  document.getElementById("button").href += `?${new URLSearchParams({ token })}`;
</script>
{% endblock %}
