<resources>
    <string name="app_name" translatable="false">Bavn</string>
</resources>
