<resources>
    <string name="app_name">Topbunk</string>
</resources>
