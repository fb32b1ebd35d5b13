<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_info">#14587A</color>
    <color name="bootsplash_background">#BBDEF0</color>
    <color name="ic_launcher_background">#BBDEF0</color>
</resources>
