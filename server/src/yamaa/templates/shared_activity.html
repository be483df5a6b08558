{% extends "bilingual_page.html" %}

{% macro render_fact(english, arabic, class_name="") %}
  <div class="fact {{ class_name }}"><span>{{ english }}</span><span lang="ar" dir="rtl">{{ arabic }}</span></div>
{% endmacro %}

{% block title %}{{ activity.title_en }} · {{ activity.title_ar }}{% endblock %}

{% block metadata %}
  <meta property="og:type" content="website" />
  <meta property="og:site_name" content="Yamaa · يمعة" />
  <meta property="og:title" content="{{ self.title() }}" />
  {# A chat keeps its preview, so the description has no date or price. #}
  <meta property="og:description" content="{{ activity.area.name_en }} · Book on Yamaa | {{ activity.area.name_ar }} · احجز عبر يمعة" />
  <meta property="og:url" content="{{ page_url }}" />
  <meta property="og:image" content="{{ image_url }}" />
  <meta property="og:image:type" content="image/jpeg" />
  <meta name="twitter:card" content="summary_large_image" />
{% endblock %}

{% block content %}
  <img class="cover" src="{{ image_url }}" alt="" />
  <h1><span>{{ activity.title_en }}</span><span lang="ar" dir="rtl">{{ activity.title_ar }}</span></h1>
  <div>
    {% if activity.audience == "women" %}
      {{ render_fact("Women only", "للنساء فقط", "rule") }}
    {% elif activity.audience == "men" %}
      {{ render_fact("Men only", "للرجال فقط", "rule") }}
    {% endif %}
    {{ render_fact(describe_venue(activity, Language.EN), describe_venue(activity, Language.AR)) }}
    {% if session %}
      {{ render_fact(format_instant(session.starts_at, Language.EN), format_instant(session.starts_at, Language.AR)) }}
      {% set amount = format_dinars(session.price_fils) %}
      {% if session.total_spots_left == 0 %}
        {{ render_fact("Full", "مكتمل", "rule") }}
      {% elif session.tournament and session.price_fils == 0 %}
        {{ render_fact("Free option", "خيار مجاني", "price") }}
      {% elif session.tournament %}
        {{ render_fact("From KWD " ~ amount, "من " ~ amount ~ " د.ك", "price") }}
      {% elif session.price_fils %}
        {{ render_fact("KWD " ~ amount, amount ~ " د.ك", "price") }}
      {% else %}
        {{ render_fact("Free", "مجانًا", "price") }}
      {% endif %}
    {% else %}
      {{ render_fact("No upcoming dates", "لا مواعيد قادمة") }}
    {% endif %}
  </div>
  <a class="button" href="yamaa://activities/{{ activity.id }}"><span>Open in Yamaa</span><span lang="ar" dir="rtl">افتح في يمعة</span></a>
  {% if activity.desc_en %}<p class="description">{{ activity.desc_en }}</p>{% endif %}
  {% if activity.desc_ar %}<p class="description" lang="ar" dir="rtl">{{ activity.desc_ar }}</p>{% endif %}
{% endblock %}
