<resources>
  <string name="app_name">Panto</string>
</resources>
