<resources>
    <string name="app_name">BilliardsStats</string>
</resources>
