<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Hemlist development inbox</title>
    <style>
      body { max-width: 560px; margin: 24px auto; padding: 0 12px; color: #3d3d3d; font-family: system-ui, sans-serif; }
      h1 { font-size: 22px; }
      h2 { margin: 28px 0 8px; font-size: 15px; overflow-wrap: anywhere; }
      iframe { width: 100%; height: 520px; border: 1px solid #e5dfd6; border-radius: 12px; }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    {% for email in emails %}
      <h2>To {{ email.to }}: <a href="{{ email.link }}">{{ email.subject }}</a></h2>
      <iframe title="{{ email.subject }}" srcdoc="&lt;base target=_top&gt;{{ email.html }}"></iframe>
    {% empty %}
      <p>No e-mail yet. Enter any address in the app, then reload this page.</p>
    {% endfor %}
  </body>
</html>
