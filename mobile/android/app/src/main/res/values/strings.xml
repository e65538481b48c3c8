<resources>
    <string name="app_name">Forcella</string>
</resources>
