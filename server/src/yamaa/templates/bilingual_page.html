<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}Yamaa · يمعة{% endblock %}</title>
    {% block metadata %}<meta name="robots" content="noindex" />{% endblock %}
    <style>{% include "page.css" %}{% include "bilingual_page.css" %}</style>
  </head>
  <body>
    <header>
      <strong>Yamaa</strong>
      <svg width="40" height="40" viewBox="0 0 120 120" aria-hidden="true">
        <rect width="120" height="120" rx="36" fill="#bcdc64" />
        <path d="M31 42a29 29 0 0 0 58 0M60 71v23" fill="none" stroke="#16181b" stroke-width="15" stroke-linecap="round" />
        <circle cx="60" cy="36" r="12" fill="#5454a9" />
      </svg>
      <strong lang="ar" dir="rtl">يمعة</strong>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
