{# Mail clients need tables and inline styles. Nothing is loaded, so opening a mail is not tracked. #}
<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin: 0; padding: 24px 16px; background: #F5ECF2;">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width: 520px; color: #1F1A1D; font: 16px/24px 'Segoe UI', Helvetica, Arial, sans-serif;">
    <tr>
      <td style="padding: 24px; border-radius: 16px 16px 0 0; background: #994279; color: #FFFFFF; font-size: 24px; font-weight: 700;">
        Pulih
      </td>
    </tr>
    <tr>
      <td style="padding: 28px 24px; border-radius: 0 0 16px 16px; background: #FFFFFF;">
        <h1 style="margin: 0 0 20px; font-size: 22px; line-height: 30px;">{{ content.subject }}</h1>
        <p style="margin: 0 0 12px;">{{ content.greeting }}</p>
        <p style="margin: 0 0 24px;">{{ content.body }}</p>
        {% if content.link %}
        <a href="{{ content.link.url }}"
          style="display: block; padding: 14px 24px; border-radius: 10px; background: #994279; color: #FFFFFF; font-weight: 700; text-align: center; text-decoration: none;">
          {{- content.link.label -}}
        </a>
        <p style="margin: 16px 0 8px; color: #4D494C; font-size: 14px; line-height: 20px;">{{ content.link.hint }}</p>
        <p style="margin: 0 0 24px; font-size: 12px; line-height: 18px; word-break: break-all;">
          <a href="{{ content.link.url }}" style="color: #994279;">{{ content.link.url }}</a>
        </p>
        {% endif %}
        <p style="margin: 0; padding-top: 20px; border-top: 1px solid #E9E8E9; color: #4D494C; font-size: 14px; line-height: 20px;">
          {{- content.closing -}}
        </p>
      </td>
    </tr>
    <tr>
      <td style="padding: 16px 24px; color: #4D494C; font-size: 12px; line-height: 16px; text-align: center;">
        {{- content.footer -}}
      </td>
    </tr>
  </table>
</body>
</html>
