<resources>
    <string name="app_name">Offline QR</string>
</resources>
