<resources>
    <string name="app_name">Billiards Stats</string>
</resources>
