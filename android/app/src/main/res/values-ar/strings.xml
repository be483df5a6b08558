<resources>
    <string name="app_name">يمعة</string>
</resources>
