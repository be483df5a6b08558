{% set is_arabic = payment.language == "ar" %}
{% macro translate(english, arabic) %}{{ arabic if is_arabic else english }}{% endmacro %}
{% set amount = "%d.%03d" % (payment.amount_fils // 1000, payment.amount_fils % 1000) %}
<!doctype html>
<html lang="{{ payment.language }}" dir="{{ 'rtl' if is_arabic else 'ltr' }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ translate("Test gateway", "بوابة تجريبية") }}</title>
    <style>
      * { box-sizing: border-box; }
      body { max-width: 440px; margin: auto; padding: 20px; background: #f4f4f5; color: #16181b; font: 15px/1.5 system-ui, sans-serif; }
      form { display: grid; gap: 12px; }
      p, h1 { margin: 0; }
      .notice { padding: 12px 16px; border-radius: 16px; background: #ffebd9; color: #8c501d; font-weight: 600; text-align: center; }
      .card { padding: 24px; border-radius: 24px; background: radial-gradient(circle at 100% 0, #5454a9, #16181b 70%); color: #fff; }
      .card h1 { margin: 4px 0 28px; font-size: 34px; }
      .card p { color: #d3d5e0; }
      button { height: 52px; border: 1px solid #7f8185; border-radius: 26px; background: none; color: inherit; font: inherit; font-weight: 600; cursor: pointer; }
      button[value="captured"] { border: 0; background: #1b1d21; color: #fff; }
      details { padding: 14px 16px; border: 1px solid #e4e4e8; border-radius: 24px; background: #fff; }
      summary { font-weight: 600; cursor: pointer; }
      label { display: flex; align-items: center; justify-content: space-between; margin-top: 12px; }
      select { height: 44px; width: 55%; padding: 0 8px; border: 1px solid #7f8185; border-radius: 16px; background: #fff; font: inherit; }
    </style>
  </head>
  <body>
    <form method="post">
      <p class="notice">{{ translate("Test gateway. No money moves.", "بوابة تجريبية. لن يُخصم أي مبلغ.") }}</p>
      <div class="card">
        <p>{{ translate("Pay Yamaa", "الدفع إلى يمعة") }}</p>
        <h1>{{ translate("KWD " ~ amount, amount ~ " د.ك") }}</h1>
        <p>{{ translate("Reference", "المرجع") }} <bdi>{{ payment.reference }}</bdi></p>
      </div>
      <button name="outcome" value="captured">{{ translate("Approve payment", "قبول الدفع") }}</button>
      <button name="outcome" value="declined">{{ translate("Decline payment", "رفض الدفع") }}</button>
      <button name="outcome" value="cancelled">{{ translate("Cancel", "إلغاء") }}</button>
      <details>
        <summary>{{ translate("Simulate a fault", "محاكاة عطل") }}</summary>
        <label>
          {{ translate("Webhook", "إشعار الخادم") }}
          <select name="webhook">
            <option value="normal">{{ translate("Sent once", "يُرسل مرة") }}</option>
            <option value="delayed">{{ translate("Delayed", "يتأخر") }}</option>
            <option value="repeated">{{ translate("Sent three times", "يُرسل ثلاث مرات") }}</option>
            <option value="lost">{{ translate("Lost", "يضيع") }}</option>
            <option value="forged">{{ translate("Forged as paid", "مزوّر على أنه مدفوع") }}</option>
          </select>
        </label>
        <label>
          {{ translate("Refund", "الاسترداد") }}
          <select name="refund">
            <option value="succeeded">{{ translate("Succeeds", "ينجح") }}</option>
            <option value="submitted">{{ translate("Stays pending", "يبقى معلقًا") }}</option>
            <option value="failed">{{ translate("Refused", "يُرفض") }}</option>
            <option value="timeout">{{ translate("Times out", "تنتهي مهلته") }}</option>
          </select>
        </label>
      </details>
    </form>
  </body>
</html>
