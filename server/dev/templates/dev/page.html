<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Hemlist development</title>
    <style>
      body { max-width: 560px; margin: 24px auto; padding: 0 12px; color: #3d3d3d; font-family: system-ui, sans-serif; }
      h1 { font-size: 22px; }
      h2 { margin: 28px 0 0; font-size: 15px; overflow-wrap: anywhere; }
      a { color: #7b654b; font-weight: 600; }
      iframe { box-sizing: border-box; width: 100%; height: 560px; border: 1px solid #e5dfd6; border-radius: 12px; }
      .photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px; }
      .photos img { width: 100%; border-radius: 8px; }
    </style>
  </head>
  <body>
    {% block content %}{% endblock %}
  </body>
</html>
