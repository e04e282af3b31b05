<resources>
    <string name="app_name">SnaggingAudit</string>
</resources>
