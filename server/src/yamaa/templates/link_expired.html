{% extends "bilingual_page.html" %}

{% block content %}
  <h1>This link no longer works</h1>
  <p>Download links last a few minutes. Go back to Yamaa and ask for the file again.</p>
  <hr />
  <h1 lang="ar" dir="rtl">لم يعد هذا الرابط صالحًا</h1>
  <p lang="ar" dir="rtl">روابط التنزيل صالحة لبضع دقائق. ارجع إلى يمعة واطلب الملف مرة أخرى.</p>
  <a class="button" href="yamaa://"><span>Open Yamaa</span><span lang="ar" dir="rtl">افتح يمعة</span></a>
{% endblock %}
