<resources>
    <string name="app_name">Snagging Audit</string>
</resources>
