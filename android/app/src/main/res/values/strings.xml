<resources>
    <string name="app_name">OfflineQr</string>
</resources>
