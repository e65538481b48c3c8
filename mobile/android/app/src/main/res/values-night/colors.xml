<resources>
    <color name="app_accent">#00A3A3</color>
    <color name="app_background">#101214</color>
</resources>
