<resources>
    <string name="app_name" translatable="false">Cuspline</string>
</resources>
