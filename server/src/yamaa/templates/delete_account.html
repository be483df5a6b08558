{% set language = form.language.value %}
{% set other_language = "en" if language == "ar" else "ar" %}

{% macro render_amount(amount_fils) %}
  <span class="amount">{{ texts.amount.format(format_dinars(amount_fils)) }}</span>
{% endmacro %}

{% macro render_bookings(heading, bookings, heading_class) %}
  {% if bookings %}
    <section>
      <h2 class="{{ heading_class }}">{{ heading }}</h2>
      {% for booking in bookings %}
        <div class="row">
          <div>
            <bdi>{{ booking.session.activity["title_" ~ language] }}</bdi>
            {% if booking.team_name %}<small><bdi>{{ booking.team_name }}</bdi></small>{% endif %}
            <small>{{ format_instant(booking.session.starts_at) }}</small>
          </div>
          {% if booking.amount_fils | default(0) %}{{ render_amount(booking.amount_fils) }}{% endif %}
        </div>
      {% endfor %}
    </section>
  {% endif %}
{% endmacro -%}

<!doctype html>
<html lang="{{ language }}" dir="{{ 'rtl' if language == 'ar' else 'ltr' }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ texts[step]["title"] }} · {{ texts.brand }}</title>
    <style>{% include "page.css" %}</style>
  </head>
  <body>
    <header>
      <strong>{{ texts.brand }}</strong>
      {% if step == "contact" %}
        <a href="?language={{ other_language }}" lang="{{ other_language }}">{{ texts.other_language }}</a>
      {% endif %}
    </header>
    <main>
      <h1>{{ texts[step]["title"] }}</h1>
      {% if step not in ("contact", "deleted") %}
        <strong><bdi dir="ltr">{{ form.destination }}</bdi></strong>
      {% endif %}
      <p>{{ texts[step].text }}</p>

      {% if step in ("contact", "code", "confirmation") %}
        <form method="post">
          <input type="hidden" name="step" value="{{ step }}" />
          <input type="hidden" name="language" value="{{ language }}" />

          {% if step == "contact" %}
            <label>
              {{ texts.contact.label }}
              <input name="destination" value="{{ form.destination }}" dir="ltr" inputmode="email"
                autocomplete="username" autocapitalize="none" maxlength="320" required />
            </label>
          {% else %}
            <input type="hidden" name="destination" value="{{ form.destination }}" />
          {% endif %}

          {% if step == "code" %}
            <label>
              {{ texts.code.label }}
              <input name="code" dir="ltr" inputmode="numeric" autocomplete="one-time-code" required autofocus />
            </label>
          {% endif %}

          {% if step == "confirmation" %}
            <input type="hidden" name="token" value="{{ token }}" />
            <input type="hidden" name="expected_refund_fils" value="{{ preview.refund_fils }}" />
            {{ render_bookings(texts.refunded, preview.refunded_bookings, "refund") }}
            {{ render_bookings(texts.forfeited, preview.forfeited_bookings, "loss") }}
            {{ render_bookings(texts.left_teams, preview.left_teams, "loss") }}
            {% if preview.forfeited_packages %}
              <section>
                <h2 class="loss">{{ texts.packages }}</h2>
                {% for package in preview.forfeited_packages %}
                  <div class="row">
                    <div>
                      <bdi>{{ package["name_" ~ language] }}</bdi>
                      {% if package.credits_left %}<small>{{ texts.credits.format(package.credits_left) }}</small>{% endif %}
                    </div>
                  </div>
                {% endfor %}
              </section>
            {% endif %}
            {% if preview.refund_fils %}
              <div class="row"><strong>{{ texts.total }}</strong>{{ render_amount(preview.refund_fils) }}</div>
            {% endif %}
          {% endif %}

          {% if error_code %}<p role="alert">{{ texts.errors[error_code] }}</p>{% endif %}
          {% if step != "confirmation" %}
            <button>{{ texts[step].button }}</button>
          {% elif preview.refusal %}
            <p role="alert">{{ texts.errors[preview.refusal.code] }}</p>
          {% else %}
            <button class="danger">{{ texts.confirmation.button }}</button>
          {% endif %}
          {% if step != "contact" %}<a href="?language={{ language }}">{{ texts.keep }}</a>{% endif %}
        </form>
      {% endif %}
    </main>
  </body>
</html>
