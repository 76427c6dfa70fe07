<resources>
    <string name="app_name">Turnwell</string>
</resources>
