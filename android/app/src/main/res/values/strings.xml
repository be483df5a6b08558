<resources>
    <string name="app_name">Yamaa</string>
</resources>
