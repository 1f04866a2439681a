{% extends "accounts/card.html" %}
{% block heading %}{{ text.email_heading }}{% endblock %}
{% block body %}{{ text.email_body }}{% endblock %}
{% block button %}{{ text.email_button }}{% endblock %}
{% block note %}{{ text.email_note }}{% endblock %}
