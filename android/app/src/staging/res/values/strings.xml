<resources>
    <string name="app_name">Saturhaul Staging</string>
</resources>
