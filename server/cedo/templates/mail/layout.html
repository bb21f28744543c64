{#- Mail clients ignore style sheets and block images, so the layout is tables with inline styles. -#}
<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; background: #f7f6fa; color: #1d1a2b; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, sans-serif">
    <table role="presentation" align="center" cellspacing="0" style="width: 100%; max-width: 480px; padding: 24px 16px">
      <tr>
        <td style="padding: 20px 28px; border-radius: 20px 20px 0 0; background: #512da8; color: #ffffff; font-size: 26px; font-weight: 700">
          Cedo<span style="color: #4ade80">.</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 12px 28px 20px; border-radius: 0 0 20px 20px; background: #ffffff">
          {% block content %}{% endblock %}
        </td>
      </tr>
    </table>
  </body>
</html>
