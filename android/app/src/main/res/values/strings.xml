<resources>
    <string name="app_name">Kufe</string>
</resources>
