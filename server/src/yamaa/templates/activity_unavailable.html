{% extends "bilingual_page.html" %}

{% block content %}
  <h1>This activity isn’t available</h1>
  <p>It may have ended, or the link may be incomplete. There’s plenty more to do on Yamaa.</p>
  <hr />
  <h1 lang="ar" dir="rtl">هذا النشاط غير متاح</h1>
  <p lang="ar" dir="rtl">ربما انتهى، أو أن الرابط غير مكتمل. بانتظارك أنشطة كثيرة في يمعة.</p>
  <a class="button" href="yamaa://discover"><span>Explore Yamaa</span><span lang="ar" dir="rtl">استكشف يمعة</span></a>
{% endblock %}
