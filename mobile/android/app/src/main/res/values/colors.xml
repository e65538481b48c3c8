<resources>
    <color name="app_accent">#008B8B</color>
    <color name="app_background">#FFFFFF</color>
    <color name="icon_background">#40E0D0</color>
</resources>
