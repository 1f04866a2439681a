<!doctype html>
{# Tables and inline styles, because mail clients drop style sheets and most layout properties. #}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ text.email_heading }}</title>
  </head>
  <body style="margin: 0; background: #f7f4ef; color: #3d3d3d; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 48px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; text-align: center">
            <tr>
              <td style="padding: 28px 28px 12px; border-radius: 20px 20px 0 0; background: #7b654b; background-image: linear-gradient(135deg, #7b654b, #5e4d38)">
                <div style="padding-bottom: 20px; border-bottom: 2px dashed #d9a685; color: #ffffff; font-size: 26px; font-weight: 700">Hemlist</div>
              </td>
            </tr>
            <tr>
              <td style="padding: 32px 28px; border-radius: 0 0 20px 20px; background: #fffdf9">
                <h1 style="margin: 0 0 12px; font-size: 22px; font-weight: 600">{% block heading %}{% endblock %}</h1>
                <p style="margin: 0 0 28px; color: #6a6a6a; font-size: 16px; line-height: 24px">{% block body %}{% endblock %}</p>
                <a id="button" href="{{ link }}" style="display: block; padding: 16px; border-radius: 14px; background: #7b654b; color: #ffffff; font-size: 16px; font-weight: 600; text-decoration: none">{% block button %}{% endblock %}</a>
              </td>
            </tr>
            <tr>
              <td style="padding: 20px 28px; color: #6a6a6a; font-size: 13px; line-height: 20px">{% block note %}{% endblock %}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
    {% block script %}{% endblock %}
  </body>
</html>
