<resources>
    <string name="app_name">Kopou</string>
</resources>
