<resources>
    <color name="app_background">#0E1317</color>
    <color name="app_info">#8FCBEA</color>
</resources>
