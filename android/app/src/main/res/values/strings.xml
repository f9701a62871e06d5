<resources>
    <string name="app_name">Saturhaul</string>
</resources>
