<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Yamaa</title>
    <style>
      body {
        display: grid;
        place-content: center;
        min-height: 90vh;
        font: 600 18px/1.6 system-ui, sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <p>Return to Yamaa to see your payment result.</p>
    <p lang="ar" dir="rtl">ارجع إلى تطبيق يمعة لمعرفة نتيجة الدفع.</p>
  </body>
</html>
