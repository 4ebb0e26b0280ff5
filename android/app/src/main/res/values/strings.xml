<resources>
    <string name="app_name" translatable="false">Okolica</string>
</resources>
