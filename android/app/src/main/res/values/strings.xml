<resources>
    <string name="app_name">Dropless</string>
</resources>
